import { formatShortDate } from '@aurelane/domain/dateFormat';
import { formatAmount } from '@aurelane/domain/money';
import { sumLineCents } from '@aurelane/domain/statement';
import { formatCount } from '@aurelane/domain/text';
import { Text } from '@mantine/core';
import { useState } from 'react';

import Notice from '../../components/Notice';
import { PagedTable } from '../../components/QueryTable';
import { PAGE_SIZE } from '../../data/queries';

const ERROR_COLUMNS = [
  { header: 'Row', renderCell: ({ rowNumber }) => rowNumber },
  { header: 'What to correct', renderCell: ({ message }) => message },
];

/** Pages `rows` that are already in memory, in the shape that `usePagedRecords` returns. */
function usePagedRows(rows) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const lastIndex = Math.ceil(rows.length / PAGE_SIZE) - 1;
  const pageIndex = Math.min(selectedIndex, lastIndex);
  return {
    data: rows.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
    pageIndex,
    hasNextPage: pageIndex < lastIndex,
    showPreviousPage: () => setSelectedIndex(pageIndex - 1),
    showNextPage: () => setSelectedIndex(pageIndex + 1),
  };
}

export function StatementErrors({ errors }) {
  return (
    <>
      <Notice tone="danger">
        This file can’t be posted. Correct {formatCount(errors.length, 'row')}, then add it again.
      </Notice>
      <PagedTable page={usePagedRows(errors)} columns={ERROR_COLUMNS} />
    </>
  );
}

export function StatementPreview({ lines, currency }) {
  const columns = [
    { header: 'Date', renderCell: (line) => line.date && formatShortDate(line.date) },
    { header: 'Category', renderCell: (line) => line.category },
    { header: 'Description', renderCell: (line) => line.description },
    { header: 'Vendor', renderCell: (line) => line.vendor },
    { header: 'Amount', isNumeric: true, renderCell: (line) => formatAmount(line.amountCents, currency) },
  ];
  const total = (
    <Text size="lg" fw={700} c="gold">
      Total {formatAmount(sumLineCents(lines), currency)}
    </Text>
  );
  return (
    <PagedTable title={formatCount(lines.length, 'line')} action={total} page={usePagedRows(lines)} columns={columns} />
  );
}
