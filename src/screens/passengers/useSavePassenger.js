import { useState } from 'react';

import { pickChangedFields } from './passengerForm';
import { useMutations } from '../../context/mutationHooks';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';

/** Returns `savePassenger(fields)`. An edit corrects the passenger's refused change, if there is one. */
export function useSavePassenger(passenger, newPassengerId) {
  const { createId } = useServices();
  const { mutationQueue } = useSession();
  // Changes are measured from what the form opened with, so they do not undo an edit from another phone.
  const [openedPassenger] = useState(passenger);
  const edits = useMutations('createPassenger', 'updatePassenger').filter(
    ({ input }) => input.passengerId === passenger?.id,
  );
  const refusedEdit = edits.find(({ status }) => status === 'refused');

  return async function savePassenger(fields) {
    if (!passenger) {
      await mutationQueue.enqueueMutation('createPassenger', {
        passengerId: newPassengerId ?? createId(),
        fullName: fields.fullName,
        fields,
      });
      return;
    }
    const input = {
      passengerId: passenger.id,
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
