import { formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { formatAmount } from '@aurelane/domain/money';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { IoReceiptOutline } from 'react-icons/io5';

import FileButton from '../../components/FileButton';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryStatements } from '../../data/queries';

const COLUMNS = [
  {
    header: 'Month',
    renderCell: ({ month, lineCount, revision }) => (
      <Summary
        title={formatMonthAndYear(`${month}-01`)}
        detail={joinDetails(formatCount(lineCount, 'line'), revision > 1 && `Revision ${revision}`)}
      />
    ),
  },
  { header: 'Posted', renderCell: ({ signedAt }) => <InstantText instant={signedAt} /> },
  { header: 'Total', isNumeric: true, renderCell: ({ totalCents, currency }) => formatAmount(totalCents, currency) },
  {
    header: 'Signed PDF',
    isAction: true,
    renderCell: ({ pdfKey, tailNumber, month }) => (
      <FileButton fileKey={pdfKey} fileName={`Statement, ${tailNumber}, ${formatMonthAndYear(`${month}-01`)}`} />
    ),
  },
];

export default function StatementTable({ aircraft }) {
  return (
    <QueryTable
      title="Statements"
      query={queryStatements(aircraft)}
      columns={COLUMNS}
      empty={{ icon: IoReceiptOutline, text: 'Post a statement from your accounting system’s CSV export.' }}
    />
  );
}
