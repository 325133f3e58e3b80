import { buildClientMessage } from '@aurelane/domain/message';

function createCallableSender(functionName) {
  return ({ callFunction }, input) => callFunction(functionName, input);
}

const getPassengerKey = (passengerId) => `passenger:${passengerId}`;
const getPassengerEditKey = (passengerId) => `passengerEdit:${passengerId}`;
const listPassengerKey = ({ passengerId }) => [getPassengerKey(passengerId)];

/**
 * Every mutation that can be queued, by type. A type's name and input are a stored format.
 *
 * - `send(context, input)` must be safe to repeat.
 * - `listRequiredKeys(input)` names what the mutation depends on, and `getProvidedKey(input)` what it provides. A
 *   refused mutation blocks the later ones that require its key.
 * - `release(context, input)` deletes the mutation's file after it is sent or discarded.
 * - `isSilent` hides the mutation from the user unless it is refused.
 */
export const MUTATION_DEFINITIONS = {
  submitFlightRequest: {
    send: createCallableSender('submitFlightRequest'),
    listRequiredKeys: ({ passengerIds }) => passengerIds.map(getPassengerKey),
  },
  createPassenger: {
    send: createCallableSender('createPassenger'),
    getProvidedKey: ({ passengerId }) => getPassengerKey(passengerId),
  },
  updatePassenger: {
    send: createCallableSender('updatePassenger'),
    getProvidedKey: ({ passengerId }) => getPassengerEditKey(passengerId),
    listRequiredKeys: ({ passengerId }) => [getPassengerKey(passengerId), getPassengerEditKey(passengerId)],
  },
  deletePassenger: { send: createCallableSender('deletePassenger'), listRequiredKeys: listPassengerKey },
  savePreferenceSheet: {
    send: createCallableSender('savePreferenceSheet'),
    getProvidedKey: ({ aircraftId }) => `preferences:${aircraftId}`,
    listRequiredKeys: ({ aircraftId }) => [`preferences:${aircraftId}`],
  },
  uploadScan: {
    async send({ callFunction, uploadFromOutbox }, input) {
      await uploadFromOutbox(input.documentId);
      await callFunction('createScanDocument', input);
    },
    release: ({ deleteFromOutbox }, { documentId }) => deleteFromOutbox(documentId),
    listRequiredKeys: listPassengerKey,
  },
  sendMessage: {
    async send({ createRecord, uploadFromOutbox, userId }, input) {
      if (input.attachment) {
        await uploadFromOutbox(input.messageId);
      }
      await createRecord(`users/${userId}/messages/${input.messageId}`, buildClientMessage(userId, input), 'sentAt');
    },
    release: ({ deleteFromOutbox }, { messageId }) => deleteFromOutbox(messageId),
  },
  markRead: {
    send: ({ setReadAt, userId }, { collectionName, recordIds }) =>
      Promise.all(recordIds.map((id) => setReadAt(`users/${userId}/${collectionName}/${id}`))),
    isSilent: true,
  },
  updateSettings: {
    send: ({ updateRecord, userId }, fields) => updateRecord(`users/${userId}`, fields),
    isSilent: true,
  },
};
