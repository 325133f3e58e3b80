import { searchAirports } from '@aurelane/domain/airportSearch';
import { findRowsByPrefix } from '@aurelane/domain/airportTable';
import { AIRPORT_TABLE } from '@aurelane/domain/generated/airportData';

import tuningQueries from '../../benchmarks/data/airport-queries-tuning.json';
import referenceQueries from '../../benchmarks/data/airport-queries.json';

function searchIdents(query) {
  return searchAirports(query).map(({ ident }) => ident);
}

describe('searchAirports', () => {
  it('lists the business airports of New York before its airline airports', () => {
    expect(searchIdents('new york').slice(0, 6)).toEqual(['KTEB', 'KHPN', 'KFRG', 'KMMU', 'KLGA', 'KJFK']);
  });

  it.each(['KHTO', 'kjpx', 'JPX', 'hto'])('finds East Hampton by the code %s', (query) => {
    expect(searchIdents(query)[0]).toBe('KHTO');
  });

  it('ranks every airport first for its IATA code', () => {
    const rows = findRowsByPrefix(AIRPORT_TABLE, '');

    expect(rows.filter(([ident, iata]) => iata && searchIdents(iata)[0] !== ident)).toEqual([]);
  });

  it('ranks a major city just before the minor airport whose ICAO code spells its name', () => {
    expect(searchIdents('kona').slice(0, 2)).toEqual(['PHKO', 'KONA']);
  });

  it.each([
    ['a prefix', 'teterb', 'KTEB'],
    ['a word inside a name', 'gabreski', 'KFOK'],
    ['words in another order', 'luton london', 'EGGW'],
    ['a city with no airport of its own', 'yokohama', 'RJTT'],
    ['a resort', 'verbier', 'LSGS'],
    ['a country', 'luxembourg', 'ELLX'],
    ['a name without its accents', 'lodz', 'EPLL'],
    ['a name with its accents', 'Tromsø', 'ENTC'],
    ['a name without its spaces', 'vannuys', 'KVNY'],
    ['an abbreviated word', 'ft lauderdale', 'KFXE'],
    ['a dotted code', 'J.F.K.', 'KJFK'],
    ['a city and its state', 'portland, maine', 'KPWM'],
    ['a city and its country', 'naples italy', 'LIRN'],
    ['a city and a code', 'new york jfk', 'KJFK'],
    ['a name and part of "airport"', 'teterboro airp', 'KTEB'],
  ])('matches %s: "%s"', (_description, query, ident) => {
    expect(searchIdents(query)[0]).toBe(ident);
  });

  it.each([
    ['a missing letter', 'teterbro', 'KTEB'],
    ['an extra letter', 'nantuckett', 'KACK'],
    ['a wrong letter', 'mykanos', 'LGMK'],
    ['a wrong first letter', 'kourchevel', 'LFLJ'],
    ['transposed letters', 'apsen', 'KASE'],
    ['a typo before a state', 'apsen colorado', 'KASE'],
  ])('corrects %s: "%s"', (_description, query, ident) => {
    expect(searchIdents(query)[0]).toBe(ident);
  });

  it.each(['s', 'san', 'london'])('returns 12 distinct airports for the broad query "%s"', (query) => {
    const idents = searchIdents(query);

    expect(idents).toHaveLength(12);
    expect(new Set(idents).size).toBe(12);
  });

  it.each(['', '   ', '.*|(', '✈️', 'zzzzqqqq'])('returns no airports for %j', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });

  it.each([
    ['reference', referenceQueries],
    ['tuning', tuningQueries],
  ])('answers at least 95 percent of the %s queries', (_setName, queries) => {
    const answeredQueries = queries.filter(({ query, expectedIdents, maxRank }) =>
      searchIdents(query).some((ident, index) => index < maxRank && expectedIdents.includes(ident)),
    );

    expect(answeredQueries.length / queries.length).toBeGreaterThanOrEqual(0.95);
  });

  it('reads only the start of a very long query', () => {
    expect(searchIdents(`aspen${' '.repeat(100)}${'x '.repeat(500_000)}`)).toEqual(searchIdents('aspen'));
  });
});
