import { isExists } from 'date-fns/isExists';

import { addLocalDays, getLocalMonth } from '../localTime.js';

const MAX_DATE_TEXT_LENGTH = 60;
const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME_PATTERN = /(?:t|,? (?:at )?)\d{1,2}:\d\d[\d:.]* ?(?:[ap]m)? ?(?:z|[a-z]{3})?(?:[+-][\d:]+)?$/;
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b(?: of)?/;

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'];

function splitDateText(text) {
  const dateText = text.normalize('NFKC').toLowerCase().replace(TIME_PATTERN, '');
  return (
    dateText
      .replace(WEEKDAY_PATTERN, '')
      .replace(ORDINAL_PATTERN, '$1')
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .match(/\d+|\p{L}+/gu) ?? []
  );
}

function parseMonthNumber(token) {
  return token.length > 2 ? MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1 : Number(token);
}

/** A missing year is accepted only within `statementMonth`, and a two-digit year only within a year of it. */
function createDate([yearToken, monthToken, dayToken], statementMonth) {
  const [statementYear, statementMonthNumber] = statementMonth.split('-').map(Number);
  const isShortYear = yearToken?.length === 2;
  const year = Number(isShortYear ? `20${yearToken}` : (yearToken ?? statementYear));
  const month = parseMonthNumber(monthToken);
  const day = Number(dayToken);

  const isPlausibleYear = isShortYear ? Math.abs(year - statementYear) <= 1 : /^20\d\d$/.test(year);
  if (!isPlausibleYear || (!yearToken && month !== statementMonthNumber) || !isExists(year, month - 1, day)) {
    return null;
  }
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Spreadsheets have two epochs, four years apart, so a serial number is accepted only within `statementMonth`. */
function parseSerialDate(token, statementMonth) {
  const date = /^\d{5}$/.test(token) ? addLocalDays(SPREADSHEET_EPOCH, Number(token)) : '';
  return getLocalMonth(date) === statementMonth ? date : null;
}

/** Returns one date or null for each of DATE_ORDERS. */
function parseInEachOrder(tokens, statementMonth) {
  const [first, second, third] = tokens;
  if (tokens.length === 1) {
    return DATE_ORDERS.map(() => parseSerialDate(first, statementMonth));
  }
  const dates = [
    createDate([third, second, first], statementMonth),
    createDate([third, first, second], statementMonth),
    third && createDate([first, second, third], statementMonth),
  ];
  // A month name or a leading four-digit year says nothing about the order of the file's other dates.
  const isSelfDescribing = /^\d{4}$/.test(first) || tokens.some((token) => /\D/.test(token));
  return isSelfDescribing ? DATE_ORDERS.map(() => dates.find(Boolean)) : dates;
}

/** Returns the "YYYY-MM-DD" date in `text` under each date order that can read it. */
export function parseDateReadings(text, statementMonth) {
  const tokens = text.length > MAX_DATE_TEXT_LENGTH ? [] : splitDateText(text);
  if (tokens.length === 0 || tokens.length > 3) {
    return {};
  }
  const entries = parseInEachOrder(tokens, statementMonth).map((date, index) => [DATE_ORDERS[index], date]);
  return Object.fromEntries(entries.filter(([, date]) => date));
}

export function isDateText(text, statementMonth) {
  return Object.keys(parseDateReadings(text, statementMonth)).length > 0;
}
