import MutationCard from './MutationCard';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import { useUnsentMutations } from '../../context/mutationHooks';
import { MUTATION_DEFINITIONS } from '../../stores/mutationDefinitions';
import { listBlockedIds } from '../../stores/mutationOrder';
import Screen from '../common/Screen';

export default function UnsentChangesScreen({ navigation }) {
  const mutations = useUnsentMutations();
  const blockedIds = listBlockedIds(mutations, MUTATION_DEFINITIONS);

  return (
    <Screen title="Unsent changes" hasSyncBanner={false}>
      {mutations.map((mutation) => (
        <MutationCard key={mutation.id} mutation={mutation} isBlocked={blockedIds.includes(mutation.id)} />
      ))}
      {mutations.length > 0 ? (
        <Footnote icon="lock-closed">Kept encrypted on this phone until they are sent.</Footnote>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          title="Nothing waiting"
          message="Changes that you make offline wait here until they are sent."
          actionLabel="Done"
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
}
