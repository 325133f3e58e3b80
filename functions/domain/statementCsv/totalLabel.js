import { createComparisonKey } from './cellText.js';

const TOTAL_WORD = '(?:(?:grand|net|sub) ?)?totals?';
const TOTAL_LABEL_PATTERNS = [
  new RegExp(`^(?:${TOTAL_WORD}(?: amount)?(?: due)?|sum|net|balance due|(?:closing|ending) balance)$`),
  new RegExp(`^${TOTAL_WORD} (?:for |of )?(.+)$`),
  new RegExp(`^(.+?) ${TOTAL_WORD}$`),
];

/** Returns the key of what `text` totals ("fuel" for "Total for Fuel"), '' for a bare "Total", or else null. */
function parseTotalScope(text) {
  const key = createComparisonKey(text);
  const match = TOTAL_LABEL_PATTERNS.map((pattern) => pattern.exec(key)).find(Boolean);
  return match ? (match[1] ?? '') : null;
}

/** A category, description or vendor can start with "Total" too, so the rest of the row has to support the label. */
function isTotalLabel(label, { fieldTexts, dateText, category, description, vendor }, hasKnownScope) {
  switch (label) {
    case category:
      return hasKnownScope || !(description || vendor);
    case description:
      return hasKnownScope ? !vendor || !(category || dateText) : fieldTexts.length === 1;
    case vendor:
      return hasKnownScope && !description && !(category && dateText);
    default:
      return true;
  }
}

/**
 * Returns `{ label, scope }` if `record` reads as a total row, or else null. An amount alone is a total. `groupKeys`
 * holds the comparison keys of the file's categories and headings.
 */
export function findTotalLabel(record, groupKeys) {
  const { fieldTexts, leadingText } = record;
  const texts = fieldTexts.length > 0 ? fieldTexts : [leadingText || 'Total'];
  const label = texts.find((text) => parseTotalScope(text) !== null);
  if (!label) {
    return null;
  }
  const scope = parseTotalScope(label);
  return isTotalLabel(label, record, scope === '' || groupKeys.has(scope)) ? { label, scope } : null;
}
