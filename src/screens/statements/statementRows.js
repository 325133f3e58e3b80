import { groupLinesByCategory } from '@aurelane/domain/statement';
import { filterByText } from '@aurelane/domain/text';

export const PREVIEW_LINE_COUNT = 3;

/**
 * Flattens a statement into "category", "line" and "more" rows. `shownCountsByCategory` is a Map of how many lines
 * each open category shows. A search shows every match, and its subtotals cover only the matches.
 */
export function buildStatementRows(lines, query, shownCountsByCategory) {
  const matches = filterByText(
    lines,
    query,
    (line) => `${line.category} ${line.description} ${line.vendor} ${(line.amountCents / 100).toFixed(2)}`,
  );
  return groupLinesByCategory(matches).flatMap((group) => {
    const { category } = group;
    const shownLines = group.lines.slice(0, query.trim() ? Infinity : (shownCountsByCategory.get(category) ?? 0));
    const isExpanded = shownLines.length > 0;
    const hiddenCount = group.lines.length - shownLines.length;
    return [
      { id: `category:${category}`, type: 'category', category, subtotalCents: group.subtotalCents, isExpanded },
      ...shownLines.map((line) => ({ id: `line:${line.id}`, type: 'line', line })),
      ...(isExpanded && hiddenCount > 0 ? [{ id: `more:${category}`, type: 'more', category, hiddenCount }] : []),
    ];
  });
}
