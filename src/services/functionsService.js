import { httpsCallable } from 'firebase/functions';

import { createReasonError } from '../utils/reasonError';

export function createFunctionsService({ functions }) {
  return {
    async callFunction(name, input) {
      try {
        return (await httpsCallable(functions, name)(input)).data;
      } catch (error) {
        const reason = error.details?.reason;
        // The SDK sends no token when it cannot refresh one, so "unauthenticated" is a connection fault.
        const isRefusal = reason && reason !== 'unauthenticated';
        throw isRefusal ? createReasonError(reason, `${name} was refused: ${reason}`, error.details) : error;
      }
    },
  };
}
