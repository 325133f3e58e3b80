import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours, formatSignedHours } from '@aurelane/domain/hours';

import AmountColumn from '../../components/AmountColumn';
import ListRow from '../../components/ListRow';

export default function UsageRow({ entry, onPress }) {
  const explanation = entry.detail || entry.rows.map((row) => row.label).join('\n');
  return (
    <ListRow
      title={entry.title}
      subtitle={[formatFullDate(entry.date), explanation].filter(Boolean).join('\n')}
      trailing={
        <AmountColumn
          amount={formatSignedHours(entry.hours)}
          caption={`${formatHours(entry.balanceHours)} left`}
          tone={entry.hours > 0 ? 'success' : 'default'}
        />
      }
      onPress={onPress}
    />
  );
}
