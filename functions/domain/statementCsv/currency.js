// A mark is a currency as a file writes it: a code such as "USD", or a sign such as "$" or "US$".
import { findCurrency } from './amountText.js';
import { listAmountFields } from './header.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

function isSignOfCurrency(sign, currency) {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' });
  const symbol = format.formatToParts(0).find(({ type }) => type === 'currency').value;
  return sign.endsWith(symbol) && currency.startsWith(sign.slice(0, -symbol.length));
}

function canBeSameCurrency(firstMark, secondMark) {
  const code = [firstMark, secondMark].find((mark) => CURRENCY_CODES.has(mark));
  const sign = [firstMark, secondMark].find((mark) => !CURRENCY_CODES.has(mark));
  if (code && sign) {
    return isSignOfCurrency(sign, code);
  }
  return firstMark.endsWith(secondMark) || secondMark.endsWith(firstMark);
}

function listCurrencyMarks({ cells }, header) {
  const getText = (field) => (cells[header.indexesByField[field]] ?? '').normalize('NFKC').toUpperCase();
  return ['currency', ...listAmountFields(header)]
    .map(getText)
    .map((text) => (CURRENCY_CODES.has(text) ? text : findCurrency(text)))
    .filter(Boolean);
}

/** Reports each row, from the header on, that changes the file's currency, and the first that contradicts `currency`. */
export function checkCurrency(header, rows, { currency, reportError }) {
  const fileMarks = [];
  for (const row of rows.filter(({ rowNumber }) => rowNumber >= header.rowNumber)) {
    const newMarks = listCurrencyMarks(row, header).filter((mark) => !fileMarks.includes(mark));
    for (const mark of newMarks) {
      const conflictingMark = fileMarks.find((fileMark) => !canBeSameCurrency(mark, fileMark));
      if (conflictingMark) {
        const cause = `This amount is in ${mark}, but an earlier one is in ${conflictingMark}.`;
        reportError(row, `${cause} Convert the file to one currency.`);
        continue;
      }
      fileMarks.push(mark);
      if (currency && !canBeSameCurrency(mark, currency)) {
        reportError(row, `The file is in ${mark}, but the statement is in ${currency}. Choose the file’s currency.`);
      }
    }
  }
}
