import { useState } from 'react';

import { pickChangedFields } from './passengerForm';
import { useMutations } from '../../context/mutationHooks';
import { useSession } from '../../context/SessionContext';

/** Returns `savePassenger(fields)`. `passenger` is null for a new one. An edit corrects a refused change, if any. */
export function useSavePassenger(passengerId, passenger) {
  const { mutationQueue } = useSession();
  // Changes are measured from what the form opened with, so they do not undo an edit from another phone.
  const [openedPassenger] = useState(passenger);
  const edits = useMutations('createPassenger', 'updatePassenger').filter(
    ({ input }) => input.passengerId === passengerId,
  );
  const refusedEdit = edits.find(({ status }) => status === 'refused');

  return async function savePassenger(fields) {
    if (!passenger) {
      await mutationQueue.enqueueMutation('createPassenger', {
        passengerId,
        fullName: fields.fullName,
        fields,
      });
      return;
    }
    const input = {
      passengerId,
      fullName: fields.fullName,
      fields: pickChangedFields(openedPassenger, fields),
    };
    if (refusedEdit) {
      await mutationQueue.replaceMutation(refusedEdit.id, refusedEdit.type, {
        ...input,
        fields: { ...refusedEdit.input.fields, ...input.fields },
      });
    }
    // Edits that were queued behind the refused one would otherwise overwrite these values.
    const isAlreadyLast = refusedEdit && refusedEdit === edits.at(-1);
    if (!isAlreadyLast && Object.keys(input.fields).length > 0) {
      await mutationQueue.enqueueMutation('updatePassenger', input);
    }
  };
}
