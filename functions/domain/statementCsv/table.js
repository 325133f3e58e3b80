import Papa from 'papaparse';

import { cleanCellText } from './cellText.js';
import { getHeaderErrorMessage, parseHeader } from './header.js';
import { MAX_STATEMENT_CSV_BYTE_COUNT, MAX_STATEMENT_LINE_COUNT } from '../statementLimits.js';
import { formatNumber } from '../text.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_000;
// Enough for a heading and a total around every line. Parsing stops here, so an oversized export is refused at once.
const MAX_ROW_COUNT = 4 * MAX_STATEMENT_LINE_COUNT;

const MAX_MEBIBYTE_COUNT = MAX_STATEMENT_CSV_BYTE_COUNT / 2 ** 20;
const SIZE_LIMIT_MESSAGE = `The file is larger than ${MAX_MEBIBYTE_COUNT} MiB. Export one month for one aircraft.`;
const ENCODING_MESSAGE = 'A character here can’t be read, because the file is not UTF-8. Save it as CSV UTF-8.';
const QUOTE_MESSAGE = 'A quotation mark is not closed. Write a quotation mark inside quoted text twice ("").';

export const LINE_LIMIT_MESSAGE = `A statement can have at most ${formatNumber(MAX_STATEMENT_LINE_COUNT)} lines.`;

function exceedsSizeLimit(csvText) {
  const limit = MAX_STATEMENT_CSV_BYTE_COUNT;
  return csvText.length > limit || new TextEncoder().encode(csvText).length > limit;
}

/** Papa Parse reads a field as quoted only when the quotation mark directly follows the delimiter. */
function removeSpacesBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*"){1,200})`, 'gm'), '$1$2');
}

/** Returns the rows that are not blank. */
function parseRows(text, delimiter) {
  const rows = [];
  let rowNumber = 0;
  Papa.parse(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.map((cell) => cell && cleanCellText(cell));
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells, hasInvalidQuotes: errors.length > 0 });
      }
      if (rows.length > MAX_ROW_COUNT) {
        parser.abort();
      }
    },
  });
  return rows;
}

/**
 * Returns the first row with the most known column names, and its delimiter. Papa Parse's own detection compares field
 * counts, which title rows and decimal commas mislead.
 */
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).map((row) => ({ ...parseHeader(row), delimiter })),
  );
  return candidates.sort((first, second) => second.fieldCount - first.fieldCount)[0];
}

/** Returns `{ header, rows }`, or `{ error }` when `csvText` is not a table with the required columns. */
export function readTable(csvText) {
  if (exceedsSizeLimit(csvText)) {
    return { error: { rowNumber: 1, message: SIZE_LIMIT_MESSAGE } };
  }
  const text = csvText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const headerMessage = header ? getHeaderErrorMessage(header) : 'The file is empty.';
  if (headerMessage) {
    return { error: { rowNumber: header?.rowNumber ?? 1, message: headerMessage } };
  }

  const rows = parseRows(text, header.delimiter);
  if (rows.length > MAX_ROW_COUNT) {
    return { error: { rowNumber: header.rowNumber + MAX_STATEMENT_LINE_COUNT + 1, message: LINE_LIMIT_MESSAGE } };
  }
  // A file in a legacy code page does not name it, so the bytes that became U+FFFD are ambiguous.
  const undecodedRow = rows.find(({ cells }) => cells.some((cell) => cell.includes('\uFFFD')));
  if (undecodedRow) {
    return { error: { rowNumber: undecodedRow.rowNumber, message: ENCODING_MESSAGE } };
  }
  const invalidRow = rows.find(({ hasInvalidQuotes }) => hasInvalidQuotes);
  return invalidRow ? { error: { rowNumber: invalidRow.rowNumber, message: QUOTE_MESSAGE } } : { header, rows };
}
