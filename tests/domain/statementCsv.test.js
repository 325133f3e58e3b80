import { readFileSync } from 'node:fs';

import { parseStatementCsv } from '@aurelane/domain/statementCsv';
import { MAX_STATEMENT_CSV_BYTE_COUNT } from '@aurelane/domain/statementLimits';

import expected from '../fixtures/statementCsv/expected.json';

const HEADER = 'Date,Category,Description,Vendor,Amount';
const FUEL_ROW = '2026-12-04,Fuel,Jet A,Signature,100.00';
const CREW_ROW = '2026-12-15,Crew,Salaries,Payroll,250.00';
const FUEL_LINE = {
  date: '2026-12-04',
  category: 'Fuel',
  description: 'Jet A',
  vendor: 'Signature',
  amountCents: 10000,
};

const readFixture = (fileName) => readFileSync(`tests/fixtures/statementCsv/${fileName}`, 'utf8');
const parseRows = (...rows) => parseStatementCsv(rows.join('\n'), { month: '2026-12' });

function expectError(result, rowNumber, cause) {
  expect(result).toEqual({ lines: [], errors: [{ rowNumber, message: expect.stringContaining(cause) }] });
}

describe('sample exports', () => {
  it.each(expected.acceptedFiles)('reads %s', (fileName) => {
    expect(parseRows(readFixture(fileName))).toEqual({ lines: expected.lines, errors: [] });
  });

  it.each([
    ['invalid-amount.csv', '“see invoice” is not a number'],
    ['missing-amount-column.csv', 'no amount column'],
  ])('refuses %s', (fileName, cause) => {
    expectError(parseRows(readFixture(fileName)), expected.rejectedFiles[fileName].rowNumber, cause);
  });
});

describe('a file that was saved as Windows-1252', () => {
  it('is refused at its first accented letter', () => {
    const bytes = Buffer.from([HEADER, FUEL_ROW, '2026-12-05,Fuel,Zürich,Signature,1.00'].join('\n'), 'latin1');

    expectError(parseRows(bytes.toString()), 3, 'Save it as CSV UTF-8');
  });
});

describe('table layout', () => {
  it.each([
    ['tabs', [HEADER.replaceAll(',', '\t'), FUEL_ROW.replaceAll(',', '\t')]],
    ['a separator declaration', ['sep=;', HEADER.replaceAll(',', ';'), FUEL_ROW.replaceAll(',', ';')]],
    ['mixed line endings', [`Expenses\r${HEADER}\r`, FUEL_ROW]],
    ['spaces before quoted values', [HEADER, '2026-12-04, "Fuel", "Jet A", Signature, "100.00"']],
    ['other column names and order', ['AMOUNT (USD),Payee,Memo,Account,Date', '100,Signature,Jet A,Fuel,2026-12-04']],
    ['another name for the date', [HEADER.replace('Date', 'Date of service'), FUEL_ROW]],
    ['unknown columns', [`Ref,${HEADER},Balance`, `A1,${FUEL_ROW},900.00`]],
    ['a row of units', [HEADER, ',,,,USD', FUEL_ROW]],
    ['a repeated header', [HEADER, FUEL_ROW, HEADER]],
    ['a footnote', [HEADER, FUEL_ROW, '"Accrual basis Tuesday, January 5, 2027 09:12 AM"']],
    ['a heading with a note in an unknown column', [`${HEADER},Note`, 'Fuel,,,,,checked', FUEL_ROW]],
    ['headings in place of categories', [',Date,Memo,Name,Amount', 'Fuel', ',2026-12-04,Jet A,Signature,100']],
    ['invisible characters', [HEADER, '2026-12-04,Fuel\u200B,Jet\u00A0A\0,Signature,100']],
  ])('reads a file with %s', (_name, rows) => {
    expect(parseRows(...rows)).toEqual({ lines: [FUEL_LINE], errors: [] });
  });

  it('reads a file with no date or vendor column', () => {
    const { lines } = parseRows('Category,Description,Amount', 'Fuel,Jet A,100');

    expect(lines).toEqual([{ ...FUEL_LINE, date: null, vendor: '' }]);
  });

  it('gives a category one spelling', () => {
    const { lines } = parseRows(HEADER, ',FUEL,Jet A,,1', ',Fuel,Jet A,,2', ',fuel.,Jet A,,3');

    expect(lines.map(({ category }) => category)).toEqual(['Fuel', 'Fuel', 'Fuel']);
  });

  it.each([
    ['no content', [''], 1, 'empty'],
    ['no header', [FUEL_ROW], 1, 'No column names'],
    ['no lines', [HEADER], 1, 'no lines'],
    ['two amount columns', [`${HEADER},Amount (EUR)`, `${FUEL_ROW},90`], 1, 'more than one “Amount” column'],
    ['a credit column alone', [`${HEADER},Credit`, FUEL_ROW], 1, 'only one of the Debit and Credit'],
    ['a line above the header', [CREW_ROW, HEADER, FUEL_ROW], 1, 'above the column names'],
    ['an unclosed quotation mark', [HEADER, '2026-12-04,Fuel,"Jet A,,100', CREW_ROW], 2, 'quotation mark'],
    ['an unquoted thousands comma', [HEADER, '2026-12-04,Fuel,Jet A,,7,500.00'], 2, 'more values'],
    ['an amount split into the next column', [`${HEADER},Note`, '2026-12-04,Fuel,Jet A,,7,500.00,'], 2, 'more values'],
    ['a row with another separator', [HEADER, FUEL_ROW, '', '2026-12-15;Crew;Salaries;;250'], 4, 'same separator'],
    ['a description with no amount', [HEADER, FUEL_ROW, ',,Hangar rent,,'], 3, '“Hangar rent” has no amount'],
    ['a line with no category', [HEADER, '2026-12-04,,Jet A,,100'], 2, 'category is missing'],
  ])('refuses a file with %s', (_name, rows, rowNumber, cause) => {
    expectError(parseRows(...rows), rowNumber, cause);
  });
});

describe('total rows', () => {
  it.each([
    'TOTAL,,,,350',
    ',,Grand total:,,350',
    ',,Total December,,350',
    ',,,Total,350',
    ',Total,2 lines,,350',
    ',,,,350',
    ',Crew Total,,,250',
    'Total for Fuel,,,,100',
  ])('skips %s', (totalRow) => {
    expect(parseRows(HEADER, FUEL_ROW, CREW_ROW, totalRow).lines).toHaveLength(2);
  });

  it('checks each subtotal against the lines since the previous one', () => {
    const { lines } = parseRows(HEADER, FUEL_ROW, ',Fuel,Subtotal,,100', CREW_ROW, ',Crew,Subtotal,,250');

    expect(lines).toHaveLength(2);
  });

  it.each([
    '2026-12-05,Fuel,Jet A,Total Aviation,100',
    ',Fuel,,Total Aviation,100',
    ',Fuel,Jet A,Total,100',
    '2026-12-05,Fuel,,Total,100',
    ',Engines,Total Care plan,,100',
    ',Total Care,Engine reserve,,100',
  ])('keeps the line %s, although it equals the sum above it', (row) => {
    expect(parseRows(HEADER, FUEL_ROW, row).lines).toHaveLength(2);
  });

  it.each([
    ['Total,,,,350.01', 'shows 350.01, but its lines add up to 350.00'],
    ['Total for Fuel,,,,350', 'shows 350.00, but its lines add up to 100.00'],
    ['2026-12-31,,Total,,350', 'could be a total or a line'],
    [',Crew,,,250', 'could be a subtotal or a line'],
  ])('refuses %s', (row, cause) => {
    expectError(parseRows(HEADER, FUEL_ROW, CREW_ROW, row), 4, cause);
  });
});

describe('limits', () => {
  const parseRepeatedRows = (rowCount, ...lastRows) =>
    parseRows(HEADER + `\n${FUEL_ROW}`.repeat(rowCount), ...lastRows);

  it('reads 2,000 lines and their total', () => {
    expect(parseRepeatedRows(2000, 'Total,,,,200000').lines).toHaveLength(2000);
  });

  it.each([2001, 100_000])('refuses %i lines', (lineCount) => {
    expectError(parseRepeatedRows(lineCount), 2002, 'at most 2,000 lines');
  });

  it('measures the file size in bytes', () => {
    expectError(parseRows(HEADER, 'é'.repeat(MAX_STATEMENT_CSV_BYTE_COUNT / 2)), 1, '5 MiB');
  });

  it.each(['category', 'description', 'vendor'])('refuses a %s of 201 characters', (field) => {
    const row = FUEL_ROW.replace(FUEL_LINE[field], 'x'.repeat(201));

    expectError(parseRows(HEADER, row), 2, `The ${field} is too long. Use at most 200 characters.`);
  });
});
