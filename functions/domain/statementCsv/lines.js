import { createComparisonKey } from './cellText.js';
import { MAX_NAME_LENGTH } from '../limits.js';

const TEXT_FIELDS = ['category', 'description', 'vendor'];

/** "Fuel" is preferred to "FUEL", "fuel" and "Fuel.". */
function isPreferredSpelling(category) {
  return /^\p{Lu}.*\p{Ll}$/u.test(category) && category === category.normalize('NFKC');
}

/** Gives each category one spelling, so that it has one subtotal. */
function unifyCategorySpellings(lines) {
  const categories = lines.map(({ category }) => category);
  // A later entry of a Map replaces an earlier one.
  const spellings = [...categories.filter(isPreferredSpelling), ...categories].reverse();
  const spellingsByKey = new Map(spellings.map((spelling) => [createComparisonKey(spelling), spelling]));
  return lines.map((line) => ({ ...line, category: spellingsByKey.get(createComparisonKey(line.category)) }));
}

function getLineErrorMessage(line) {
  if (!line.category) {
    return 'The category is missing. Enter it in a column named Category.';
  }
  if (!line.date && !line.description && !line.vendor) {
    return 'This row could be a subtotal or a line. Label it Subtotal, or give it a description.';
  }
  const longField = TEXT_FIELDS.find((field) => line[field].length > MAX_NAME_LENGTH);
  return longField ? `The ${longField} is too long. Use at most ${MAX_NAME_LENGTH} characters.` : null;
}

/** Returns the statement lines of `records`. A line with no category takes the heading that it is under. */
export function createLines(records, { reportError }) {
  const lines = [];
  let heading = '';
  for (const record of records) {
    const { kind, label, date, category, description, vendor, amountCents } = record;
    if (kind !== 'line') {
      heading = kind === 'heading' ? label : '';
      continue;
    }
    const line = { date, category: category || heading, description, vendor, amountCents };
    const message = getLineErrorMessage(line);
    if (message) {
      reportError(record, message);
    } else {
      lines.push(line);
    }
  }
  return unifyCategorySpellings(lines);
}
