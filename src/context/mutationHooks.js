import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from './SessionContext';
import { MUTATION_DEFINITIONS } from '../stores/mutationDefinitions';

function useMatchingMutations(isMatch) {
  return useStore(
    useSession().mutationQueue,
    useShallow((state) => state.mutations.filter(isMatch)),
  );
}

/** Returns the mutations of `types` in queue order, including those just sent, to overlay on records. */
export function useMutations(...types) {
  return useMatchingMutations((mutation) => types.includes(mutation.type));
}

/** Returns the mutations that the user should know have not reached the server. */
export function useUnsentMutations() {
  return useMatchingMutations(
    ({ type, status }) => status === 'refused' || (status === 'queued' && !MUTATION_DEFINITIONS[type].isSilent),
  );
}

/** Returns the progress of the file's upload, or undefined while it is not being sent. */
export function useUploadFraction(fileId) {
  return useStore(useSession().fileStore, (state) => state.uploadFractionsById[fileId]);
}

/** Returns the IDs of the `records` in `collectionName` that are unread and have no read receipt in the queue. */
export function useUnreadIds(collectionName, records) {
  const markedIds = useMutations('markRead').flatMap(({ input }) =>
    input.collectionName === collectionName ? input.recordIds : [],
  );
  return records.filter(({ id, readAt }) => readAt === null && !markedIds.includes(id)).map(({ id }) => id);
}
