// Under load the shared emulator can time out a lock, and a listener can miss an update. Each failure is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
