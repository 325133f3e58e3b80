import { findPopulation } from './cities.mjs';
import { readCsv } from './readCsv.mjs';
import { listPhraseTerms } from './terms.mjs';

const FACILITY_WORDS = / (?:(?:International|Intl\.?) )?(?:Airport|Airfield|Aerodrome)\b| International$/gi;
const overridesByIdent = new Map(readCsv(import.meta.dirname, 'displayNames.csv').map((row) => [row.ident, row]));

function removeParentheses(text) {
  return text
    .replace(/\(.*?\)|\[.*?\]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function shortenName(fullName) {
  const [firstName] = removeParentheses(fullName).split(/(?<=Airport|Air Base) ?[/,–-] ?/);
  return firstName.replace(/(Army|Naval) Airfield/, '$1 Air Field').replace(FACILITY_WORDS, '');
}

/** Returns the nearby city above `minPopulation` with which `name` starts, or undefined. */
function findLeadingCity(name, position, minPopulation) {
  const prefixes = [...name.matchAll(/[ /–-]|$/g)].map(({ index }) => name.slice(0, index));
  return prefixes.findLast((prefix) => /\p{L}$/u.test(prefix) && findPopulation(prefix, position) > minPopulation);
}

// Outside the US, `municipality` is often the village at the runway, and the name has the city that is served.
function chooseMunicipality(row, name, position) {
  const municipality = removeParentheses(row.municipality)
    .split(/[,/]| - /)[0]
    .trim();
  const isInName = listPhraseTerms(municipality).some((term) => listPhraseTerms(name)[0]?.includes(term));
  if (municipality && (row.iso_country === 'US' || isInName)) {
    return municipality;
  }
  return findLeadingCity(name, position, findPopulation(municipality, position)) ?? municipality;
}

/** Returns the short `name` and the `municipality` to display for a row of airports.csv. */
export function createDisplayNames(row, position) {
  const override = overridesByIdent.get(row.ident);
  const name = override?.name || shortenName(row.name);
  return { name, municipality: override?.municipality || chooseMunicipality(row, name, position) };
}
