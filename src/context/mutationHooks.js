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
