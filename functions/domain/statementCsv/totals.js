import { createComparisonKey, quoteCellText } from './cellText.js';

function formatCents(cents) {
  return (cents / 100).toLocaleString(undefined, { minimumFractionDigits: 2 });
}

/**
 * Tracks the sums that a total row can refer to. A group is the run of lines since the last heading or total, and a
 * heading's sum includes the headings nested under it.
 */
function createRunningSums(statementCents) {
  const centsByCategory = new Map();
  const startCentsByHeading = new Map();
  let runningCents = 0;
  let groupCents;

  return {
    addRecord({ kind, label, category, amountCents }) {
      if (kind === 'heading') {
        startCentsByHeading.set(createComparisonKey(label), runningCents);
      }
      if (kind === 'line') {
        const categoryKey = createComparisonKey(category);
        centsByCategory.set(categoryKey, (centsByCategory.get(categoryKey) ?? 0) + amountCents);
        runningCents += amountCents;
      }
      groupCents = kind === 'line' ? (groupCents ?? 0) + amountCents : undefined;
    },

    /** Returns the sums that `total` may equal, the likeliest first. */
    listExpectedCents({ label, scope }) {
      const headingCents = startCentsByHeading.has(scope) ? runningCents - startCentsByHeading.get(scope) : undefined;
      const scopeSums = [headingCents, centsByCategory.get(scope)].filter(Number.isInteger);
      if (scope && scopeSums.length > 0) {
        return scopeSums;
      }
      return /grand/i.test(label) ? [statementCents] : [groupCents, statementCents].filter(Number.isInteger);
    },
  };
}

/** Reports each total row that disagrees with the lines that it covers. */
export function checkTotals(records, { reportError }) {
  const lineRecords = records.filter(({ kind }) => kind === 'line');
  const sums = createRunningSums(lineRecords.reduce((sum, { amountCents }) => sum + amountCents, 0));

  for (const record of records) {
    if (record.kind === 'total' && record.amountCells.length > 0) {
      const expectedCents = sums.listExpectedCents(record);
      if (!expectedCents.includes(record.amountCents)) {
        const cause = `The total row ${quoteCellText(record.label)} shows ${formatCents(record.amountCents)}`;
        const advice =
          'Correct the lines or the total. If this row is a line, give it a date, category and description.';
        reportError(record, `${cause}, but its lines add up to ${formatCents(expectedCents[0])}. ${advice}`);
      }
    }
    sums.addRecord(record);
  }
}
