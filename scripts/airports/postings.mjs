// A posting is `{ term, ident, score }`. Scores stay within two digits, which the index format requires.
import { findCityAirports, listIndexedCities } from './cities.mjs';
import { groupBy } from './groupBy.mjs';
import { listPhraseTerms, listWordTerms } from './terms.mjs';

// The airport's prominence is added to each of these.
export const BASE_SCORES = {
  name: 55,
  word: 48,
  area: 46,
  primaryCode: 45,
  locality: 42,
  keyword: 32,
  secondaryCode: 20,
};
const FIRST_CHOICE_SCORE = 85;
const ALTERNATE_SCORE = 70;
const UNLISTED_AIRPORT_PENALTY = 15;
const CITY_SCORE_PER_POPULATION_DIGIT = 10;
const CITY_RANK_PENALTY = 4;
const AIRPORTS_PER_AREA = 8;
const MAJOR_AIRPORT_PROMINENCE = 14;
const ICAO_CODE_LENGTH = 4;
const MAX_KEYWORD_WORD_COUNT = 3;

function createPostings(terms, ident, score) {
  return terms.map((term) => ({ term, ident, score }));
}

function createFieldPostings(field, terms, { ident, prominence }) {
  return createPostings(terms, ident, BASE_SCORES[field] + prominence);
}

function listAirportPostings(airport) {
  const { name, municipality, fullName, localities, keywords } = airport;
  const shortKeywords = keywords.filter((keyword) => keyword.trim().split(' ').length <= MAX_KEYWORD_WORD_COUNT);
  return [
    ...createFieldPostings('name', [name, municipality].flatMap(listPhraseTerms), airport),
    ...createFieldPostings('word', [name, fullName, municipality].flatMap(listWordTerms), airport),
    ...createFieldPostings('locality', localities.flatMap(listPhraseTerms), airport),
    ...createFieldPostings('keyword', shortKeywords.flatMap(listPhraseTerms), airport),
  ].filter(({ term }) => term.length > 2);
}

function listCityPostings(city, airports, areaNames) {
  const score = Math.round(Math.log10(city.population) * CITY_SCORE_PER_POPULATION_DIGIT);
  return findCityAirports(city, airports).flatMap((airport, index) => {
    // A state in a query is compared with the airport's state, so a city across the border needs its own term.
    const isInOtherState = city.country === 'US' && city.region !== airport.region;
    const states = isInOtherState ? [city.region, areaNames.get(`US-${city.region}`)] : [];
    const names = [city.name, ...states.map((state) => `${city.name} ${state}`)];
    return createPostings(names.flatMap(listPhraseTerms), airport.ident, score - index * CITY_RANK_PENALTY);
  });
}

function listAreaPostings({ code, name }, airports) {
  const isMajorInRegion = ({ country, region, prominence }) =>
    prominence >= MAJOR_AIRPORT_PROMINENCE && code === `${country}-${region}`;
  return airports
    .filter((airport) => airport.country === code || isMajorInRegion(airport))
    .sort((first, second) => second.prominence - first.prominence)
    .slice(0, AIRPORTS_PER_AREA)
    .flatMap((airport) => createFieldPostings('area', listPhraseTerms(name), airport));
}

function listDestinationPostings({ names, idents }) {
  return idents.flatMap((ident, index) =>
    createPostings(names.flatMap(listPhraseTerms), ident, index === 0 ? FIRST_CHOICE_SCORE : ALTERNATE_SCORE - index),
  );
}

/** Merges the postings so that a destination's own airports come first, in their listed order. */
function mergePostings(destinationPostings, derivedPostings) {
  const listedByTerm = groupBy(destinationPostings, ({ term }) => term);
  const unlistedPostings = derivedPostings
    .filter(({ term, ident }) => !listedByTerm.get(term)?.some((listed) => listed.ident === ident))
    .map((posting) =>
      listedByTerm.has(posting.term) ? { ...posting, score: posting.score - UNLISTED_AIRPORT_PENALTY } : posting,
    );
  return [...destinationPostings, ...unlistedPostings];
}

function listAirportCodePostings(airport) {
  const { iata, icao, ident, gpsCode, localCode } = airport;
  return [
    ...createFieldPostings('primaryCode', [iata, icao].flatMap(listPhraseTerms), airport),
    ...createFieldPostings('secondaryCode', [ident, gpsCode, localCode].flatMap(listPhraseTerms), airport),
  ];
}

// "Lima" and "Kona" are also the ICAO codes of minor airports, so such names have to compete as codes.
function listCodeLikeNamePostings(airport, destinations) {
  const destinationNames = destinations
    .filter(({ idents }) => idents[0] === airport.ident)
    .flatMap(({ names }) => names);
  const terms = [airport.municipality, ...destinationNames]
    .flatMap(listPhraseTerms)
    .filter((term) => term.length === ICAO_CODE_LENGTH);
  return createFieldPostings('primaryCode', terms, airport);
}

export function listCodePostings(airports, destinations) {
  const majorAirports = airports.filter(({ prominence }) => prominence >= MAJOR_AIRPORT_PROMINENCE);
  return [
    ...airports.flatMap(listAirportCodePostings),
    ...majorAirports.flatMap((airport) => listCodeLikeNamePostings(airport, destinations)),
  ];
}

export function listNamePostings(airports, areas, destinations) {
  const areaNames = new Map(areas.map(({ code, name }) => [code, name]));
  return mergePostings(destinations.flatMap(listDestinationPostings), [
    ...airports.flatMap(listAirportPostings),
    ...listIndexedCities().flatMap((city) => listCityPostings(city, airports, areaNames)),
    ...areas.flatMap((area) => listAreaPostings(area, airports)),
  ]);
}
