import { includeExpiryEntry } from '@aurelane/domain/cardLedger';
import { buildCardUsageCsv } from '@aurelane/domain/csvExport';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import UsageRow from './UsageRow';
import UsageSheet from './UsageSheet';
import SectionTitle from '../../components/SectionTitle';
import { useQuery, useRecord } from '../../context/queryHooks';
import { CARD_USAGE_QUERY } from '../../stores/queries';
import CsvSheet from '../common/CsvSheet';
import RecordList from '../common/RecordList';
import { useCurrentTime } from '../common/useCurrentTime';

/** The ledger of `card` and the cards before it. `children` scroll above it. */
export default function CardUsage({ card, children }) {
  const navigation = useNavigation();
  const openEntryId = useRoute().params?.entryId;
  const storedResult = useQuery(CARD_USAGE_QUERY);
  const result = { ...storedResult, records: includeExpiryEntry(storedResult.records, card, useCurrentTime()) };
  const openEntry = useRecord('cardUsage', openEntryId).record ?? result.records.find(({ id }) => id === openEntryId);
  const [isExporting, setIsExporting] = useState(false);

  return (
    <>
      <RecordList
        result={result}
        shape="row"
        renderItem={(entry) => <UsageRow entry={entry} onPress={() => navigation.setParams({ entryId: entry.id })} />}
        header={
          <>
            {children}
            <SectionTitle title="Usage" actionLabel="Export" onAction={() => setIsExporting(true)} />
          </>
        }
      />
      {openEntry && <UsageSheet entry={openEntry} onClose={() => navigation.setParams({ entryId: undefined })} />}
      {isExporting && (
        <CsvSheet
          title="Jet card usage"
          result={result}
          buildCsv={(entries) => buildCardUsageCsv([...entries].reverse())}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
