const MAX_RESULT_COUNT = 12;

/** Returns up to `maxCount` of the `{ ident, score }` matches, best first, with one for each airport. */
export function selectBestMatches(matches, maxCount = MAX_RESULT_COUNT) {
  const matchesByIdent = new Map();
  for (const match of [...matches].sort((first, second) => second.score - first.score)) {
    if (matchesByIdent.size === maxCount) {
      break;
    }
    if (!matchesByIdent.has(match.ident)) {
      matchesByIdent.set(match.ident, match);
    }
  }
  return [...matchesByIdent.values()];
}
