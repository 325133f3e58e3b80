const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 2 });

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** `formatCount(3, 'passenger')` is "3 passengers". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${formatNumber(count)} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the truthy `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

function splitWords(fullName) {
  return fullName.trim().split(/\s+/);
}

export function getGivenName(fullName) {
  return splitWords(fullName)[0];
}

/** Returns the first letters of the first and last words of `fullName`. */
export function formatMonogram(fullName) {
  const letters = splitWords(fullName).map((word) => Array.from(word)[0]);
  return (letters.length > 1 ? [letters[0], letters.at(-1)] : letters).join('').toUpperCase();
}

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

/** Splits `text` into words without case, accents or apostrophes. */
export function listSearchWords(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[łøđıßæœ]/g, (letter) => BASE_LETTERS[letter])
    .split(/[\s-]+/)
    .filter(Boolean);
}

/** Returns the `items` whose `getText(item)` contains every word of `query`. */
export function filterByText(items, query, getText) {
  const queryWords = listSearchWords(query);
  if (queryWords.length === 0) {
    return items;
  }
  return items.filter((item) => {
    const text = listSearchWords(getText(item)).join(' ');
    return queryWords.every((word) => text.includes(word));
  });
}
