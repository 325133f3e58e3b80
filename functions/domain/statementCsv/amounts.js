import { DECIMAL_SEPARATORS, isAmountText, parseAmountReadings } from './amountText.js';
import { createComparisonKey, quoteCellText } from './cellText.js';
import { listPossibleValues, selectConventions } from './conventions.js';
import { MAX_STATEMENT_LINE_CENTS } from '../statementLimits.js';
import { formatNumber } from '../text.js';

// Spreadsheets export floating-point noise such as 5927.599999999999.
const CENT_TOLERANCE = 0.001;
const LABELS_BY_SIDE = { debit: ['d', 'dr', 'db', 'debit'], credit: ['c', 'cr', 'credit'] };

/** Returns 'debit' or 'credit' if a Dr/Cr or Type column names the record's side, or else undefined. */
function findSide({ direction, transactionType }) {
  const label = createComparisonKey(direction || transactionType);
  return Object.keys(LABELS_BY_SIDE).find((side) => LABELS_BY_SIDE[side].includes(label));
}

/** Returns `{ cents }`, or `{ problem }` to complete the sentence "The amount … ". */
function parseCents(text, separators) {
  if (!isAmountText(text)) {
    return { problem: 'is not a number. Write it like 1234.50.' };
  }
  const values = listPossibleValues(parseAmountReadings(text), separators);
  if (values.includes(undefined)) {
    return { problem: 'has a different decimal separator from other rows. Use either a point or a comma throughout.' };
  }
  if (values.length > 1) {
    return { problem: 'is ambiguous: its separator could mark thousands or decimals. Write it with two decimals.' };
  }
  const cents = Math.round(values[0] * 100);
  if (Math.abs(cents) > MAX_STATEMENT_LINE_CENTS) {
    return { problem: `is above the limit of ${formatNumber(MAX_STATEMENT_LINE_CENTS / 100)}.` };
  }
  const isWholeCents = Math.abs(values[0] * 100 - cents) < CENT_TOLERANCE;
  return isWholeCents ? { cents } : { problem: 'has more than two decimals. Round it to the cent.' };
}

/** Returns a charge as positive cents, and a credit as negative cents. */
function readSignedCents(record, { field, text }, { separators, reportError }) {
  const { cents = 0, problem } = parseCents(text, separators);
  const side = findSide(record);
  const isNegativeWithSide = cents < 0 && (field !== 'amount' || side === 'debit');
  if (problem) {
    reportError(record, `The amount ${quoteCellText(text)} ${problem}`);
  } else if (record.kind === 'line' && isNegativeWithSide) {
    const advice = 'Write it without a sign, as a debit for a charge or a credit for a refund.';
    reportError(record, `The negative amount ${quoteCellText(text)} is ambiguous as a debit or credit. ${advice}`);
  } else if (record.kind === 'line' && field === 'amount' && record.direction && !side) {
    reportError(record, `${quoteCellText(record.direction)} is neither a debit nor a credit. Write Dr or Cr.`);
  }
  const isMarkedAsCredit = field === 'amount' && cents > 0 && side === 'credit';
  return field === 'credit' || isMarkedAsCredit ? -cents : cents;
}

function getMissingAmountMessage({ fieldTexts }) {
  return fieldTexts.length === 1
    ? `The row ${quoteCellText(fieldTexts[0])} has no amount. Enter one, with the same separator as the other rows.`
    : 'The amount is missing. Enter it, or delete the row.';
}

/** Adds `amountCents` to each record. A file has one decimal separator, which its unambiguous amounts show. */
export function readAmounts(records, { reportError }) {
  const cellReadings = records.flatMap(({ amountCells }) => amountCells.map(({ text }) => parseAmountReadings(text)));
  const separators = selectConventions(DECIMAL_SEPARATORS, cellReadings);

  return records.map((record) => {
    const signedCents = record.amountCells.map((cell) => readSignedCents(record, cell, { separators, reportError }));
    if (record.kind === 'line' && signedCents.length === 0) {
      reportError(record, getMissingAmountMessage(record));
    }
    if (record.kind === 'line' && signedCents.filter(Boolean).length > 1) {
      reportError(record, 'This row has both a debit and a credit. Put each on its own row.');
    }
    return { ...record, amountCents: signedCents.reduce((sum, cents) => sum + cents, 0) };
  });
}
