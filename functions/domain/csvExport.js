import Papa from 'papaparse';

// Excel reads a file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Text that a spreadsheet would evaluate gets a leading apostrophe. A plain negative number stays a number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

function buildCsv(fields, data) {
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

export function buildStatementCsv(lines, currency) {
  return buildCsv(
    ['Date', 'Category', 'Description', 'Vendor', 'Amount', 'Currency'],
    lines.map((line) => [
      line.date,
      line.category,
      line.description,
      line.vendor,
      (line.amountCents / 100).toFixed(2),
      currency,
    ]),
  );
}

export function buildCardUsageCsv(entries) {
  const describeRows = (rows) => rows.map(({ label, hours }) => `${label}: ${hours} h`).join('; ');
  return buildCsv(
    ['Date', 'Entry', 'Detail', 'Hours', 'Balance'],
    entries.map((entry) => [
      entry.date,
      entry.title,
      entry.detail || describeRows(entry.rows),
      entry.hours,
      entry.balanceHours,
    ]),
  );
}
