/** Returns `runSerially(task)`, which starts each async task only after the earlier ones have settled. */
export function createSerialExecutor() {
  let lastResult = Promise.resolve();
  return function runSerially(task) {
    lastResult = lastResult.then(
      () => task(),
      () => task(),
    );
    return lastResult;
  };
}
