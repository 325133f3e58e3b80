import { useNavigation } from '@react-navigation/native';

import { listAttentionItems } from './attentionItems';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useUnsentMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { createOpenQuotesQuery, createUpcomingFlightsQuery } from '../../stores/queries';
import { usePendingPurchase } from '../cardPurchase/usePendingPurchase';
import { usePassengers } from '../passengers/usePassengers';

export default function AttentionList({ currentTime }) {
  const navigation = useNavigation();
  const account = {
    quotes: useQuery(createOpenQuotesQuery(currentTime)).records,
    flights: useQuery(createUpcomingFlightsQuery(currentTime)).records,
    passengers: usePassengers().records,
    purchasePrompt: usePendingPurchase().prompt,
    refusedCount: useUnsentMutations().filter(({ status }) => status === 'refused').length,
  };
  const items = listAttentionItems(account, currentTime);
  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Needs your attention" />
      <RowGroup>
        {items.map(({ id, route, ...rowProps }) => (
          <ListRow key={id} {...rowProps} onPress={() => navigation.navigate(...route)} />
        ))}
      </RowGroup>
    </>
  );
}
