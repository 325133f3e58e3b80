function createCallableSender(functionName) {
  return ({ services }, input) => services.functions.callFunction(functionName, input);
}

/**
 * Every mutation that can be queued, by type. A type's name and input are a stored format.
 *
 * - `send({ services, userId }, input)` must be safe to repeat.
 * - `listRequiredKeys(input)` names what the mutation depends on, and `getProvidedKey(input)` what it provides. A
 *   refused mutation blocks the later ones that require its key.
 * - `release({ services, userId }, input)` deletes the mutation's files after it is sent or discarded.
 * - `isSilent` hides the mutation from the user unless it is refused.
 */
export const MUTATION_DEFINITIONS = {
  submitFlightRequest: { send: createCallableSender('submitFlightRequest') },
};
