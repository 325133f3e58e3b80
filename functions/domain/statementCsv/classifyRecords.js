import { createComparisonKey, quoteCellText } from './cellText.js';
import { isDateText } from './dateText.js';
import { findTotalLabel } from './totalLabel.js';

const BALANCE_LABEL_PATTERN = /^(beginning|opening) balance$/i;

/** A row of units or an opening balance has nothing in the columns that make a line. */
function hasContent({ fieldTexts, leadingText, amountCells }) {
  const text = fieldTexts.join(' ') || leadingText;
  return amountCells.length > 0 || (text !== '' && !BALANCE_LABEL_PATTERN.test(text));
}

/** A line that was typed with another separator arrives as one cell. A time of day marks an export's footnote. */
function isUnsplitLine(text, month) {
  const hasSeveralValues = text.split(/[,;|]/).length > 2 && /\d/.test(text);
  const startsWithDate = isDateText(text, month) || isDateText(text.split(' ')[0], month);
  const endsWithAmount = /\d[.,]\d\d\)?$/.test(text);
  const hasTimeOfDay = /\d:\d\d/.test(text);
  return endsWithAmount || ((hasSeveralValues || startsWithDate) && !hasTimeOfDay);
}

/** Returns a row's only text if it is a heading or footnote. A lone description is a line that lacks its amount. */
function findHeadingLabel({ fieldTexts, leadingText, description, vendor, amountCells }, groupKeys, month) {
  const [text = leadingText] = fieldTexts;
  const isOnlyText = amountCells.length === 0 && fieldTexts.length <= 1;
  const isLineDetail = (description || vendor) && !groupKeys.has(createComparisonKey(text));
  return isOnlyText && !isLineDetail && !isUnsplitLine(text, month) ? text : null;
}

/** Gives each record a `kind`: 'heading', 'total' or 'line'. Whatever is not clearly one of the others is a line. */
export function classifyRecords(records, { month, reportError }) {
  const groupKeys = new Set(records.map(({ category }) => createComparisonKey(category)));

  return records.filter(hasContent).map((record) => {
    const total = findTotalLabel(record, groupKeys);
    if (total) {
      if (isDateText(record.dateText, month)) {
        const advice = 'Remove the date from a total, or give a line its description and vendor.';
        reportError(record, `${quoteCellText(total.label)} could be a total or a line. ${advice}`);
      }
      return { ...record, ...total, kind: 'total' };
    }
    const label = findHeadingLabel(record, groupKeys, month);
    if (label) {
      groupKeys.add(createComparisonKey(label));
      return { ...record, label, kind: 'heading' };
    }
    return { ...record, kind: 'line' };
  });
}
