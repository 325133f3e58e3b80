import { use, useState } from 'react';

import { ClientContext } from '../data/contexts';
import { callOperation } from '../data/firebaseClient';

/**
 * Returns a function that calls `operation` and resolves with `{ isResultCertain }`. The server answers a repeated ID
 * with its first result, so an input that was edited after an unanswered call may have had no effect.
 */
export function useOperationCall(operation) {
  const client = use(ClientContext);
  const [unansweredInputs, setUnansweredInputs] = useState([]);

  return async (input) => {
    const serializedInput = JSON.stringify(input);
    try {
      await callOperation(client, operation, input);
    } catch (error) {
      if (!error.details?.reason) {
        setUnansweredInputs([...unansweredInputs, serializedInput]);
      }
      throw error;
    }
    return { isResultCertain: unansweredInputs.every((unansweredInput) => unansweredInput === serializedInput) };
  };
}
