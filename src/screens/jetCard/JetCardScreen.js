import { buildCardUsageCsv } from '@aurelane/domain/csvExport';
import { useState } from 'react';

import CardOverview from './CardOverview';
import UsageRow from './UsageRow';
import UsageSheet from './UsageSheet';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useQuery, useRecord } from '../../context/queryHooks';
import { ACTIVE_CARD_QUERY, CARD_USAGE_QUERY } from '../../stores/queries';
import { usePendingPurchase } from '../cardPurchase/usePendingPurchase';
import AccountButton from '../common/AccountButton';
import CsvSheet from '../common/CsvSheet';
import QueryFallback from '../common/QueryFallback';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';

export default function JetCardScreen({ navigation, route }) {
  const cardResult = useQuery(ACTIVE_CARD_QUERY);
  const usageResult = useQuery(CARD_USAGE_QUERY);
  const { prompt } = usePendingPurchase();
  const openEntry = useRecord('cardUsage', route.params?.entryId).record;
  const [isExporting, setIsExporting] = useState(false);
  const [card] = cardResult.records;
  const openPurchase = () => navigation.navigate('CardPurchase');

  if (!card) {
    const stateProps = prompt
      ? {
          title: prompt.rowProps.title,
          message: `Your ${prompt.rowProps.subtitle} card is not active yet.`,
          actionLabel: 'Continue',
        }
      : { message: 'Buy hours at a fixed rate, and follow every one of them here.', actionLabel: 'Buy a jet card' };
    return (
      <Screen title="Jet Card" trailing={<AccountButton />}>
        {cardResult.status === 'ready' ? (
          <EmptyState icon="card-outline" {...stateProps} onAction={openPurchase} />
        ) : (
          <QueryFallback result={cardResult} />
        )}
      </Screen>
    );
  }

  return (
    <Screen title="Jet Card" trailing={<AccountButton />} isScrollable={false}>
      <RecordList
        result={usageResult}
        shape="row"
        renderItem={(entry) => <UsageRow entry={entry} onPress={() => navigation.setParams({ entryId: entry.id })} />}
        header={
          <>
            <CardOverview card={card} />
            {prompt ? (
              <RowGroup isHighlighted>
                <ListRow {...prompt.rowProps} onPress={openPurchase} />
              </RowGroup>
            ) : (
              <Button label="Renew or add hours" variant="outline" onPress={openPurchase} />
            )}
            <SectionTitle title="Usage" actionLabel="Export" onAction={() => setIsExporting(true)} />
          </>
        }
      />
      {openEntry && <UsageSheet entry={openEntry} onClose={() => navigation.setParams({ entryId: undefined })} />}
      {isExporting && (
        <CsvSheet
          title="Jet card usage"
          result={usageResult}
          buildCsv={(entries) => buildCardUsageCsv([...entries].reverse())}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
