// Builds the rows that functions/domain/airports.js and airportIndex.js decode.
import { selectBestMatches } from '@aurelane/domain/airportRanking';

import { groupBy } from './groupBy.mjs';

const COORDINATE_DECIMAL_COUNT = 3;
// Countries, and the states that people write after a city.
const NAMED_AREA_CODE = /^[A-Z]{2}$|^(US|CA|AU)-/;
const SHORT_PREFIX_LENGTHS = [1, 2, 3, 4, 5];
const MAX_SCANNED_POSTING_COUNT = 200;

function createAirportRow({ ident, iata, icao, localCode, name, municipality, lat, lon }, areaId) {
  const coordinates = [lat, lon].map((degrees) => Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
  const distinctMunicipality = municipality === name ? '' : municipality;
  return [ident, iata, icao, iata ? '' : localCode, name, distinctMunicipality, ...coordinates, areaId];
}

function createIndexRow(term, matches) {
  return [term, ...matches.map(({ ident, score }) => String(score).padStart(2, '0') + ident)];
}

function createTermRows(postings) {
  return [...groupBy(postings, ({ term }) => term)].map(([term, group]) =>
    createIndexRow(term, selectBestMatches(group, Infinity)),
  );
}

/** Precomputes the results of each prefix that has too many postings to scan on a keystroke. */
function createShortPrefixRows(postings) {
  return SHORT_PREFIX_LENGTHS.flatMap((length) =>
    [...groupBy(postings, ({ term }) => term.slice(0, length))]
      .filter(([prefix, group]) => prefix.length === length && group.length > MAX_SCANNED_POSTING_COUNT)
      .map(([prefix, group]) => createIndexRow(prefix, selectBestMatches(group))),
  );
}

export function createDataTables(airports, areas) {
  const getAreaFields = ({ region, country, continent, timeZone }) => [region, country, continent, timeZone];
  const areaGroups = [...groupBy(airports, (airport) => getAreaFields(airport).join()).values()];
  const getAreaId = (index) => index.toString(36);
  return {
    AIRPORT_TABLE: areaGroups.flatMap((group, index) =>
      group.map((airport) => createAirportRow(airport, getAreaId(index))),
    ),
    AREA_TABLE: areaGroups.map(([airport], index) => [getAreaId(index), ...getAreaFields(airport)]),
    AREA_NAME_TABLE: areas.filter(({ code }) => NAMED_AREA_CODE.test(code)).map(({ code, name }) => [code, name]),
  };
}

export function createIndexTables(codePostings, namePostings) {
  return {
    CODE_TABLE: createTermRows(codePostings),
    NAME_TABLE: createTermRows(namePostings),
    SHORT_PREFIX_TABLE: createShortPrefixRows([...namePostings, ...codePostings]),
  };
}
