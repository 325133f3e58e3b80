import { readAmounts } from './statementCsv/amounts.js';
import { classifyRecords } from './statementCsv/classifyRecords.js';
import { checkCurrency } from './statementCsv/currency.js';
import { readDates } from './statementCsv/dates.js';
import { createLines } from './statementCsv/lines.js';
import { createRecords } from './statementCsv/records.js';
import { LINE_LIMIT_MESSAGE, readTable } from './statementCsv/table.js';
import { checkTotals } from './statementCsv/totals.js';
import { MAX_STATEMENT_LINE_COUNT } from './statementLimits.js';

/** Keeps the first error of each row, since the others often follow from it. */
function createFailure(errors) {
  const sortedErrors = [...errors].sort((first, second) => first.rowNumber - second.rowNumber);
  const isFirstOfRow = ({ rowNumber }, index) => rowNumber !== sortedErrors[index - 1]?.rowNumber;
  return { lines: [], errors: sortedErrors.filter(isFirstOfRow) };
}

/**
 * Reads an accounting export for `month` ("YYYY-MM"), and returns `{ lines, errors }`, one of which is empty. A line is
 * `{ date, category, description, vendor, amountCents }`. An error is `{ rowNumber, message }`, with rows numbered as a
 * spreadsheet shows them. If `currency` is given, a file that names another currency is an error.
 */
export function parseStatementCsv(csvText, { month, currency }) {
  const { header, rows, error } = readTable(csvText);
  if (error) {
    return createFailure([error]);
  }

  const errors = [];
  const context = { month, currency, reportError: ({ rowNumber }, message) => errors.push({ rowNumber, message }) };
  const records = classifyRecords(createRecords(header, rows, context), context);
  const lineRecords = records.filter(({ kind }) => kind === 'line');
  if (lineRecords.length > MAX_STATEMENT_LINE_COUNT) {
    return createFailure([{ rowNumber: lineRecords[MAX_STATEMENT_LINE_COUNT].rowNumber, message: LINE_LIMIT_MESSAGE }]);
  }
  if (lineRecords.length === 0) {
    context.reportError(header, 'The file has no lines below its column names.');
  }

  const parsedRecords = readDates(readAmounts(records, context), context);
  const lines = createLines(parsedRecords, context);
  checkCurrency(header, rows, context);
  if (errors.length === 0) {
    checkTotals(parsedRecords, context);
  }
  return errors.length > 0 ? createFailure(errors) : { lines, errors };
}
