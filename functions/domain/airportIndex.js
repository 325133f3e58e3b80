// Looks terms up in the generated index. A row is a term followed by its postings, such as "85KTEB":
// a two-digit score and an ident. A match is `{ ident, score }`.
import { findRow, findRowsByPrefix, hasKeyPrefix } from './airportTable.js';
import { CODE_TABLE, NAME_TABLE, SHORT_PREFIX_TABLE } from './generated/airportIndexData.js';

const EXACT_CODE_BONUS = 100;
const EXACT_NAME_BONUS = 25;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

export function decodeMatches(row, bonus) {
  return row.slice(1).map((posting) => ({ ident: posting.slice(2), score: Number(posting.slice(0, 2)) + bonus }));
}

function findExactInTable(table, term, bonus) {
  const row = findRow(table, term);
  return row ? decodeMatches(row, bonus) : [];
}

function findPrefixInTable(table, prefix, exactBonus) {
  return findRowsByPrefix(table, prefix).flatMap((row) => decodeMatches(row, row[0] === prefix ? exactBonus : 0));
}

/** Lists the prefixes of indexed names that are one deletion, transposition, substitution or insertion from `term`. */
function listCorrections(term) {
  const candidates = new Set();
  // A typo cannot come after the first character at which `term` stops being the prefix of a name.
  for (let index = 0; index < term.length && hasKeyPrefix(NAME_TABLE, term.slice(0, index)); index += 1) {
    const head = term.slice(0, index);
    const tail = term.slice(index + 1);
    candidates.add(head + tail);
    candidates.add(head + tail.slice(0, 1) + term[index] + tail.slice(1));
    for (const letter of LETTERS) {
      candidates.add(head + letter + tail);
      candidates.add(head + letter + term[index] + tail);
    }
  }
  return [...candidates].filter((candidate) => hasKeyPrefix(NAME_TABLE, candidate));
}

export function findExactMatches(term) {
  return [
    ...findExactInTable(CODE_TABLE, term, EXACT_CODE_BONUS),
    ...findExactInTable(NAME_TABLE, term, EXACT_NAME_BONUS),
  ];
}

export function findPrefixMatches(prefix) {
  const precomputedMatches = findExactInTable(SHORT_PREFIX_TABLE, prefix, 0);
  if (precomputedMatches.length > 0) {
    return [...findExactMatches(prefix), ...precomputedMatches];
  }
  return [
    ...findPrefixInTable(CODE_TABLE, prefix, EXACT_CODE_BONUS),
    ...findPrefixInTable(NAME_TABLE, prefix, EXACT_NAME_BONUS),
  ];
}

/** Matches the names that start with `term` after one edit. Codes are never corrected. */
export function findTypoMatches(term) {
  return listCorrections(term).flatMap((correction) => findPrefixInTable(NAME_TABLE, correction, EXACT_NAME_BONUS));
}
