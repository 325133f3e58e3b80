import { formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { formatCount, joinDetails } from '@aurelane/domain/text';

import StatementAmount from './StatementAmount';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import { useQuery } from '../../context/queryHooks';
import { createStatementsQuery } from '../../stores/queries';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';
import PermissionNotice from '../notifications/PermissionNotice';

export default function StatementsScreen({ navigation, route }) {
  const result = useQuery(createStatementsQuery(route.params.aircraftId));
  const { messageConcierge } = useConcierge();
  return (
    <Screen
      title="Statements"
      subtitle={result.records[0]?.tailNumber}
      updatedAt={result.updatedAt}
      isScrollable={false}
    >
      <RecordList
        result={result}
        shape="row"
        renderItem={({ id, month, lineCount, flightHours, revision, totalCents, currency }) => (
          <ListRow
            title={formatMonthAndYear(`${month}-01`)}
            subtitle={joinDetails(
              formatCount(lineCount, 'line'),
              flightHours > 0 && `${formatHours(flightHours)} flown`,
              revision > 1 && 'Corrected',
            )}
            badge={<StatementAmount amountCents={totalCents} currency={currency} />}
            onPress={() => navigation.navigate('StatementDetail', { statementId: id })}
          />
        )}
        footer={<PermissionNotice message="We can tell you as soon as each statement is ready." />}
        empty={
          <EmptyState
            icon="receipt-outline"
            message="Your first statement arrives after the end of the month."
            actionLabel="Message your concierge"
            onAction={messageConcierge}
          />
        }
      />
    </Screen>
  );
}
