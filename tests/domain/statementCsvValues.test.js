import { parseStatementCsv } from '@aurelane/domain/statementCsv';

/** Parses a file in which each of `rows` holds the cells of `columnNames`, separated by semicolons. */
function parseColumns(columnNames, rows, options) {
  const csvText = [`Category;Description;${columnNames}`, ...rows.map((row) => `Fuel;Jet A;${row}`)].join('\n');
  return parseStatementCsv(csvText, { month: '2026-12', ...options });
}

const parseAmounts = (amountTexts) => parseColumns('Amount', amountTexts);
const parseDates = (dateTexts) =>
  parseColumns(
    'Amount;Date',
    dateTexts.map((text) => `1;${text}`),
  );
const listCents = ({ lines }) => lines.map(({ amountCents }) => amountCents);
const listDates = ({ lines }) => lines.map(({ date }) => date);

function expectError({ errors }, rowNumber, cause) {
  expect(errors).toEqual([{ rowNumber, message: expect.stringContaining(cause) }]);
}

describe('amounts', () => {
  it.each(['1234.5', '$1,234.50', '1.234,50 €', '1\u202F234,5', "CHF 1'234.50", '1.2345E+03', '1234.4999999999'])(
    'reads %s as a charge',
    (text) => {
      expect(listCents(parseAmounts([text]))).toEqual([123_450]);
    },
  );

  it.each(['-12.50', '−12.50', '12.50-', '($12.50)', '$ (12.50)', '-US$12.50', '12.50 CR'])(
    'reads %s as a credit',
    (text) => {
      expect(listCents(parseAmounts([text]))).toEqual([-1250]);
    },
  );

  it.each([
    [['7.500', '0,25'], 750_000],
    [['7.500', '0.25'], 750],
  ])('takes the decimal separator of %j from the unambiguous row', (texts, expectedCents) => {
    expect(listCents(parseAmounts(texts))).toEqual([expectedCents, 25]);
  });

  it.each([
    [['7.500'], 2, '“7.500” is ambiguous'],
    [['1.50', '2.50', '12,50'], 4, 'different decimal separator'],
    [['1.50', '10.005'], 3, 'more than two decimals'],
    [['1,23,4'], 2, 'not a number'],
    [['(-5)'], 2, 'not a number'],
    [['1000000000.01'], 2, 'limit of 1,000,000,000'],
    [[''], 2, 'amount is missing'],
  ])('refuses %j', (texts, rowNumber, cause) => {
    expectError(parseAmounts(texts), rowNumber, cause);
  });
});

describe('currencies', () => {
  it.each([
    ['USD', ['$5', 'US$5', '5 USD']],
    ['CAD', ['$5', 'C$5', '5']],
    ['EUR', ['5 €', 'EUR 5', '5']],
    ['BRL', ['R$5', 'BRL 5', '5']],
  ])('reads a statement in %s from %j', (currency, rows) => {
    expect(listCents(parseColumns('Amount', rows, { currency }))).toEqual([500, 500, 500]);
  });

  it.each([
    ['Amount', ['$5', '€5']],
    ['Amount', ['€5', '5 USD']],
    ['Amount', ['5 USD', 'A$5']],
    ['Amount (EUR)', ['5', '$5']],
    ['Amount;CCY', ['5;USD', '5;TRY']],
  ])('refuses two currencies under %s in %j', (columnNames, rows) => {
    expectError(parseColumns(columnNames, rows), 3, 'one currency');
  });

  it.each([
    ['Amount', ['€5', '€6'], 2],
    ['Amount (EUR)', ['5', '6'], 1],
    ['Amount;Currency', ['5;eur', '6;eur'], 2],
  ])('refuses euros under %s in %j for a statement in USD', (columnNames, rows, rowNumber) => {
    expectError(parseColumns(columnNames, rows, { currency: 'USD' }), rowNumber, 'the statement is in USD');
  });
});

describe('debits and credits', () => {
  it('reads a zero or a dash as the unused side', () => {
    expect(listCents(parseColumns('Debit;Credit', ['5.00;0.00', '$ -;2.00']))).toEqual([500, -200]);
  });

  it.each([
    ['Dr/Cr', 'DR', 'CR'],
    ['Dr/Cr', 'Dr.', 'Cr.'],
    ['Type', 'Bill', 'Credit'],
  ])('takes the sign of an amount from a %s column with %s and %s', (columnName, debitLabel, creditLabel) => {
    const result = parseColumns(`Amount;${columnName}`, [`5.00;${debitLabel}`, `2.00;${creditLabel}`]);

    expect(listCents(result)).toEqual([500, -200]);
  });

  it('refuses an unknown label in a Dr/Cr column', () => {
    expectError(parseColumns('Amount;Dr/Cr', ['5.00;H']), 2, '“H” is neither a debit nor a credit');
  });

  it.each([
    ['5.00;2.00', 'both a debit and a credit'],
    [';-2.00', 'negative amount “-2.00” is ambiguous'],
  ])('refuses %s', (row, cause) => {
    expectError(parseColumns('Debit;Credit', [row]), 2, cause);
  });
});

describe('dates', () => {
  it.each([
    '2026/12/4',
    '20261204',
    '2026-12-04T23:30:00-05:00',
    '12/4/2026 9:30 AM',
    '12/4/26',
    '04.12.26',
    '26-12-04',
    '4-Dec-26',
    '04DEC2026',
    '4-Dec',
    'Friday, December 4th, 2026',
    '46360',
  ])('reads %s', (text) => {
    expect(listDates(parseDates([text]))).toEqual(['2026-12-04']);
  });

  it("prefers the order of an unambiguous row to the statement's month", () => {
    expect(listDates(parseDates(['12/11/2026', '30/11/2026']))).toEqual(['2026-11-12', '2026-11-30']);
  });

  it('accepts a date outside the month that is the same in either order', () => {
    expect(listDates(parseDates(['11/11/2026']))).toEqual(['2026-11-11']);
  });

  it.each([
    [['11/10/2026'], 2, 'could be Oct 11, 2026 or Nov 10, 2026'],
    [['12/15/2026', '12/16/2026', '17/12/2026'], 4, 'different order'],
    [['2026-11-31'], 2, '“2026-11-31” is not a valid date'],
    [['December 2026'], 2, 'not a valid date'],
    [['4-Jan'], 2, 'not a valid date'],
  ])('refuses %j', (texts, rowNumber, cause) => {
    expectError(parseDates(texts), rowNumber, cause);
  });

  it('refuses rows that are in the month only under different orders', () => {
    const { errors } = parseDates(['12/04/2026', '05/12/2026']);

    expect(errors.map(({ rowNumber }) => rowNumber)).toEqual([2, 3]);
  });
});
