import { removeStopWords, splitSearchWords } from '@aurelane/domain/airportWords';

const EQUIVALENT_WORDS = [
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
];
const ALTERNATE_WORDS = new Map(EQUIVALENT_WORDS.flatMap((pair) => [pair, pair.toReversed()]));

// Too common in airport names to start a term.
const GENERIC_WORDS = new Set(
  'air airpark airstrip army base county field force memorial municipal national naval of regional station'.split(' '),
);

// Significant only with the word that follows.
const LEADING_WORDS = new Set('del des fort las los mount new saint san santa'.split(' '));

function listSpellings(text) {
  const words = removeStopWords(splitSearchWords(text));
  if (words.some((word) => ALTERNATE_WORDS.has(word))) {
    return [words, words.map((word) => ALTERNATE_WORDS.get(word) ?? word)];
  }
  return words.length > 0 ? [words] : [];
}

/** "St. Moritz" gives "stmoritz" and "saintmoritz". */
export function listPhraseTerms(text) {
  return listSpellings(text).map((words) => words.join(''));
}

function listTermsStartingWith(word, nextWord) {
  if (GENERIC_WORDS.has(word)) {
    return [];
  }
  const singleTerms = LEADING_WORDS.has(word) ? [] : [word];
  return nextWord && !GENERIC_WORDS.has(nextWord) ? [...singleTerms, word + nextWord] : singleTerms;
}

/** Returns each significant word of `text`, alone and joined to the next one. */
export function listWordTerms(text) {
  return listSpellings(text).flatMap((words) =>
    words.flatMap((word, index) => listTermsStartingWith(word, words[index + 1])),
  );
}
