import { isAmountText, removeCurrency } from './amountText.js';
import { createComparisonKey, quoteCellText } from './cellText.js';
import { listAmountFields } from './header.js';

const AMOUNT_FIELDS = ['amount', 'debit', 'credit'];
const TEXT_FIELDS = ['date', 'category', 'description', 'vendor'];

/** Accounting formats write an empty amount as a dash, and a row of units has only a currency. */
function isBlankAmount(text) {
  return /^[-–—()[\] ]*$/.test(removeCurrency(text));
}

function createRecord({ rowNumber, cells }, header) {
  const { indexesByField } = header;
  const getText = (field) => cells[indexesByField[field]] ?? '';
  const amountCells = listAmountFields(header).map((field) => ({ field, text: getText(field) }));
  const leadingCells = cells.slice(0, Math.min(...TEXT_FIELDS.map((field) => indexesByField[field] ?? Infinity)));
  return {
    rowNumber,
    fieldTexts: TEXT_FIELDS.map(getText).filter(Boolean),
    // Some ledgers put headings and total labels in columns of their own, on the left.
    leadingText: leadingCells.find((cell) => !isBlankAmount(cell) && !isAmountText(cell)) ?? '',
    dateText: getText('date'),
    category: getText('category'),
    description: getText('description'),
    vendor: getText('vendor'),
    direction: getText('direction'),
    transactionType: getText('transactionType'),
    amountCells: amountCells.filter(({ text }) => !isBlankAmount(text)),
  };
}

/** Returns why the cells of a row do not line up with the header, or null if they do. */
function getAlignmentErrorMessage({ cells }, header) {
  const { delimiter, indexesByField } = header;
  const surplusCell = cells.slice(header.cells.findLastIndex(Boolean) + 1).find(Boolean);
  const isSplitAmount = (index) => /^\D*\d{1,3},\d{2,3}(\.\d+)?\)?$/.test(`${cells[index]},${cells[index + 1]}`);
  const hasSplitAmount =
    cells.length > header.cells.length && AMOUNT_FIELDS.some((field) => isSplitAmount(indexesByField[field]));
  if (surplusCell || hasSplitAmount) {
    const advice = `Put quotation marks around a value that contains ${quoteCellText(delimiter)}, or name the column.`;
    return `This row has more values than there are column names. ${advice}`;
  }
  return null;
}

function isRepeatedHeader({ cells }, header) {
  return header.cells.every((name, index) => createComparisonKey(name) === createComparisonKey(cells[index] ?? ''));
}

/** Returns why a row above the header is not a title, or null if it is one. */
function getTitleErrorMessage({ fieldTexts, amountCells }) {
  const isLine = fieldTexts.length > 1 && amountCells.some(({ text }) => isAmountText(text));
  return isLine ? 'This row has an amount, but is above the column names. Move it below them, or delete it.' : null;
}

/** Returns the text of each field for the rows below the header. */
export function createRecords(header, rows, { reportError }) {
  return rows
    .filter((row) => !isRepeatedHeader(row, header))
    .flatMap((row) => {
      const record = createRecord(row, header);
      const isAboveHeader = row.rowNumber < header.rowNumber;
      const message = isAboveHeader ? getTitleErrorMessage(record) : getAlignmentErrorMessage(row, header);
      if (message) {
        reportError(row, message);
      }
      return isAboveHeader ? [] : record;
    });
}
