import { findExactMatches, findPrefixMatches, findTypoMatches } from './airportIndex.js';
import { selectBestMatches } from './airportRanking.js';
import { getAirport, getAreaName } from './airports.js';
import { removeStopWords, splitSearchWords, STOP_WORDS } from './airportWords.js';

const MAX_QUERY_LENGTH = 100;
const MAX_WORD_COUNT = 8;
const MAX_CANDIDATE_COUNT = 40;
const MIN_TYPO_TERM_LENGTH = 4;
const CONFIDENT_SCORE = 60;
const TYPO_PENALTY = 45;
const QUALIFIER_PENALTY = 35;
const AREA_BONUS = 30;
const COUNTRY_ALIASES = { AE: 'UAE', GB: 'UK England Scotland Wales', US: 'USA' };

function adjustScores(matches, adjustment) {
  return matches.map(({ ident, score }) => ({ ident, score: score + adjustment }));
}

function listAreaWords({ region, country }) {
  const names = [region, getAreaName(`${country}-${region}`), country, getAreaName(country), COUNTRY_ALIASES[country]];
  return splitSearchWords(names.join(' '));
}

function listAirportWords({ name, municipality, code, icao }) {
  return splitSearchWords([name, municipality, code, icao].join(' '));
}

/** Keeps the matches in whose airport or area each of `qualifiers` starts a word. */
function filterByQualifiers(matches, qualifiers) {
  return selectBestMatches(matches, MAX_CANDIDATE_COUNT).flatMap(({ ident, score }) => {
    const airport = getAirport(ident);
    const areaWords = listAreaWords(airport);
    if (qualifiers.every((qualifier) => areaWords.includes(qualifier))) {
      return [{ ident, score: score + AREA_BONUS }];
    }
    const words = [...listAirportWords(airport), ...areaWords, ...STOP_WORDS];
    const isMatch = qualifiers.every((qualifier) => words.some((word) => word.startsWith(qualifier)));
    return isMatch ? [{ ident, score }] : [];
  });
}

/** Reads `words` as the longest possible term followed by qualifiers, as in "naples fl" or "new york jfk". */
function findQualifiedMatches(words, findTermMatches) {
  for (let termWordCount = words.length - 1; termWordCount > 0; termWordCount -= 1) {
    const termMatches = findTermMatches(words.slice(0, termWordCount).join(''));
    const matches = filterByQualifiers(termMatches, words.slice(termWordCount));
    if (matches.length > 0) {
      return adjustScores(matches, -QUALIFIER_PENALTY);
    }
  }
  return [];
}

function findCorrectedMatches(term) {
  return term.length < MIN_TYPO_TERM_LENGTH ? [] : adjustScores(findTypoMatches(term), -TYPO_PENALTY);
}

function findMatches(words) {
  const term = words.join('');
  const matches = [...findPrefixMatches(term), ...findQualifiedMatches(words, findExactMatches)];
  if (matches.some(({ score }) => score >= CONFIDENT_SCORE)) {
    return matches;
  }
  const allMatches = [...matches, ...findCorrectedMatches(term)];
  return allMatches.length > 0 ? allMatches : findQualifiedMatches(words, findCorrectedMatches);
}

/** Returns the airports that match a code, name, city or resort in `query`, best first. */
export function searchAirports(query) {
  const words = removeStopWords(splitSearchWords(query.trimStart().slice(0, MAX_QUERY_LENGTH)));
  if (words.length === 0) {
    return [];
  }
  return selectBestMatches(findMatches(words.slice(0, MAX_WORD_COUNT))).map(({ ident }) => getAirport(ident));
}
