import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours, formatSignedHours } from '@aurelane/domain/hours';
import { IoCardOutline } from 'react-icons/io5';

import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryCardUsage } from '../../data/queries';

const COLUMNS = [
  { header: 'Entry', renderCell: (entry) => <Summary title={entry.title} detail={entry.detail} /> },
  { header: 'Date', renderCell: (entry) => formatFullDate(entry.date) },
  { header: 'Hours', isNumeric: true, renderCell: (entry) => formatSignedHours(entry.hours) },
  { header: 'Balance', isNumeric: true, renderCell: (entry) => formatHours(entry.balanceHours) },
];

export default function CardUsageTable({ userId }) {
  return (
    <QueryTable
      query={queryCardUsage(userId)}
      columns={COLUMNS}
      empty={{ icon: IoCardOutline, text: 'Members buy a jet card in the app.' }}
    />
  );
}
