import { removeCurrency } from './amountText.js';
import { createComparisonKey, quoteCellText } from './cellText.js';

// When a file has several names of one field, the earliest in its list is used.
const COLUMN_NAMES_BY_FIELD = {
  date: ['date', 'transaction date', 'txn date', 'posting date', 'post date', 'date posted', 'posted', 'invoice date'],
  category: ['category', 'expense category', 'cost category', 'expense type', 'account name', 'account', 'gl account'],
  description: ['description', 'memo description', 'memo', 'details', 'narrative', 'narration', 'particulars', 'item'],
  vendor: ['vendor', 'vendor name', 'supplier', 'supplier name', 'payee', 'paid to', 'merchant', 'contact', 'name'],
  amount: ['amount', 'amt', 'line amount', 'total amount', 'line total', 'total', 'net amount', 'cost', 'value'],
  debit: ['debit', 'debits', 'debit amount', 'dr'],
  credit: ['credit', 'credits', 'credit amount', 'cr'],
  direction: ['debit credit', 'credit debit', 'dr cr', 'cr dr', 'd c'],
  transactionType: ['type', 'transaction type'],
  currency: ['currency', 'currency code', 'ccy'],
};

/** "Amount (USD)" and "AMOUNT $" are both "amount". */
function getColumnName(cell) {
  return createComparisonKey(removeCurrency(cell));
}

/** Returns -1 if `field` has no column. Any name with the word "date" will do for the date, except a due date. */
function findColumnIndex(columnNames, field) {
  const knownName = COLUMN_NAMES_BY_FIELD[field].find((name) => columnNames.includes(name));
  if (field === 'date' && !knownName) {
    return columnNames.findIndex((name) => /\bdate\b/.test(name) && !/\bdue\b/.test(name));
  }
  return columnNames.indexOf(knownName);
}

/** Reads `row` as column names, and adds the index of each field that it has. */
export function parseHeader(row) {
  const columnNames = row.cells.map(getColumnName);
  const fieldEntries = Object.keys(COLUMN_NAMES_BY_FIELD)
    .map((field) => [field, findColumnIndex(columnNames, field)])
    .filter(([, columnIndex]) => columnIndex >= 0);
  return { ...row, columnNames, indexesByField: Object.fromEntries(fieldEntries), fieldCount: fieldEntries.length };
}

/** Debit and credit columns take precedence over an amount column. */
export function listAmountFields({ indexesByField }) {
  return 'debit' in indexesByField ? ['debit', 'credit'] : ['amount'];
}

/** Returns why `header` cannot be used, or null if it can. */
export function getHeaderErrorMessage({ cells, columnNames, indexesByField, fieldCount }) {
  const hasField = (field) => field in indexesByField;
  if (fieldCount < 2) {
    return 'No column names were found. Add a first row with Date, Category, Description, Vendor and Amount.';
  }
  if (hasField('debit') !== hasField('credit')) {
    return 'The file has only one of the Debit and Credit columns. Use both, or one Amount column.';
  }
  if (!hasField('amount') && !hasField('debit')) {
    return 'The file has no amount column. Name one Amount, or use Debit and Credit columns.';
  }
  if (!hasField('description')) {
    return 'The file has no description column. Name one Description.';
  }
  const repeatedIndex = Object.values(indexesByField).find((index) =>
    columnNames.includes(columnNames[index], index + 1),
  );
  if (repeatedIndex !== undefined) {
    return `The file has more than one ${quoteCellText(cells[repeatedIndex])} column. Keep only one.`;
  }
  return null;
}
