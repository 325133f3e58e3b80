// A table is one string of sorted rows, each ending in a newline, with "|" between fields. The first field is the key.
// Rows are found by binary search in the string, so a table is never parsed as a whole.

// Hermes stores a string with any non-ASCII character as UTF-16, which would double the size of a table.
// The others are the separator, the escape character, and those that are special in a string literal.
const ESCAPED_CHARACTERS = /[^ -~]+|[|%"\\]/g;

function encodeField(value) {
  return String(value ?? '').replace(ESCAPED_CHARACTERS, encodeURIComponent);
}

function decodeRow(line) {
  const fields = line.split('|');
  return line.includes('%') ? fields.map(decodeURIComponent) : fields;
}

/** Returns the offset of the first row that does not sort before `prefix`. */
function findLowerBound(table, prefix) {
  let lowOffset = 0;
  let highOffset = table.length;
  while (lowOffset < highOffset) {
    const rowOffset = table.lastIndexOf('\n', ((lowOffset + highOffset) >> 1) - 1) + 1;
    if (table.slice(rowOffset, rowOffset + prefix.length) < prefix) {
      lowOffset = table.indexOf('\n', rowOffset) + 1;
    } else {
      highOffset = rowOffset;
    }
  }
  return lowOffset;
}

/** Encodes `rows`, each an array of two or more fields, as a table. */
export function encodeTable(rows) {
  return rows
    .map((fields) => `${fields.map(encodeField).join('|')}\n`)
    .sort()
    .join('');
}

export function hasKeyPrefix(table, prefix) {
  return table.startsWith(prefix, findLowerBound(table, prefix));
}

/** Returns the fields of each row whose key starts with `prefix`. */
export function findRowsByPrefix(table, prefix) {
  const rows = [];
  let rowOffset = findLowerBound(table, prefix);
  while (rowOffset < table.length && table.startsWith(prefix, rowOffset)) {
    const endOffset = table.indexOf('\n', rowOffset);
    rows.push(decodeRow(table.slice(rowOffset, endOffset)));
    rowOffset = endOffset + 1;
  }
  return rows;
}

/** Returns the fields of the row with `key`, or null. */
export function findRow(table, key) {
  return findRowsByPrefix(table, `${key}|`).find(([rowKey]) => rowKey === key) ?? null;
}
