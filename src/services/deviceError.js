import { createReasonError } from '../utils/reasonError';

/** A rejection handler that marks a native module's error as a device fault, so it is not shown as a network one. */
export function rethrowAsDeviceError(error) {
  throw error.reason ? error : createReasonError('device-action-failed', `Native call failed: ${error.message}`);
}
