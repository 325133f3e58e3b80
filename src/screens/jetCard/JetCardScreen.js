import CardOverview from './CardOverview';
import CardUsage from './CardUsage';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useQuery } from '../../context/queryHooks';
import { ACTIVE_CARD_QUERY } from '../../stores/queries';
import { usePendingPurchase } from '../cardPurchase/usePendingPurchase';
import AccountButton from '../common/AccountButton';
import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';

function describeMissingCard(prompt) {
  return prompt
    ? {
        title: prompt.rowProps.title,
        message: `Your ${prompt.rowProps.subtitle} card is not active yet.`,
        actionLabel: 'Continue',
      }
    : { message: 'Buy hours at a fixed rate, and follow every one of them here.', actionLabel: 'Buy a jet card' };
}

export default function JetCardScreen({ navigation }) {
  const cardResult = useQuery(ACTIVE_CARD_QUERY);
  const { prompt } = usePendingPurchase();
  const [card] = cardResult.records;
  const openPurchase = () => navigation.navigate('CardPurchase');

  if (!card) {
    return (
      <Screen title="Jet Card" trailing={<AccountButton />}>
        {cardResult.status === 'ready' ? (
          <EmptyState icon="card-outline" {...describeMissingCard(prompt)} onAction={openPurchase} />
        ) : (
          <QueryFallback result={cardResult} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Jet Card" trailing={<AccountButton />} isScrollable={false}>
      <CardUsage card={card}>
        <CardOverview card={card} />
        {prompt ? (
          <RowGroup isHighlighted>
            <ListRow {...prompt.rowProps} onPress={openPurchase} />
          </RowGroup>
        ) : (
          <Button label="Renew or add hours" variant="outline" onPress={openPurchase} />
        )}
      </CardUsage>
    </Screen>
  );
}
