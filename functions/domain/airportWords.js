// The generator and the search both split text here, so that index terms and queries agree.

// Letters that Unicode normalization does not decompose.
const ASCII_SPELLINGS = { ß: 'ss', æ: 'ae', ð: 'd', ø: 'o', þ: 'th', đ: 'd', ħ: 'h', ı: 'i', ł: 'l', œ: 'oe' };

export const STOP_WORDS = ['airport', 'airfield', 'aerodrome', 'international', 'intl', 'the', 'and'];

function removeAccents(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (letter) => ASCII_SPELLINGS[letter] ?? letter);
}

/** Returns the lower-case ASCII words of `text`: "Côte d’Azur" gives ["cote", "dazur"]. */
export function splitSearchWords(text) {
  const lowerCaseText = text.toLowerCase().replace(/['‘’ʻʼ`´]/g, '');
  const asciiText = /[^ -~]/.test(lowerCaseText) ? removeAccents(lowerCaseText) : lowerCaseText;
  return asciiText.match(/[a-z0-9]+/g) ?? [];
}

/** Removes the stop words from `words`, unless nothing would remain. */
export function removeStopWords(words) {
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
}
