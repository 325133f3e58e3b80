import { formatAirportLocation, getAirport } from '@aurelane/domain/airports';
import { findRowsByPrefix } from '@aurelane/domain/airportTable';
import * as dataTables from '@aurelane/domain/generated/airportData';
import * as indexTables from '@aurelane/domain/generated/airportIndexData';

const MAX_DATA_BYTES = 2_200_000;

function listAirports() {
  return findRowsByPrefix(dataTables.AIRPORT_TABLE, '').map(([ident]) => getAirport(ident));
}

describe('getAirport', () => {
  it('returns every field of an airport', () => {
    expect(getAirport('KTEB')).toEqual({
      ident: 'KTEB',
      iata: 'TEB',
      icao: 'KTEB',
      code: 'TEB',
      name: 'Teterboro',
      municipality: 'Teterboro',
      region: 'NJ',
      country: 'US',
      continent: 'NA',
      lat: expect.closeTo(40.85),
      lon: expect.closeTo(-74.06),
      timeZone: 'America/New_York',
    });
  });

  it.each(['', 'KTE', 'kteb', 'TEB', 'KTEB|TEB', '\n', '~', '__proto__', undefined, null, 7, {}])(
    'returns null for %j',
    (ident) => {
      expect(getAirport(ident)).toBeNull();
    },
  );

  it('displays the FAA code of an airport without an IATA code', () => {
    expect(getAirport('KF45')).toMatchObject({ iata: null, icao: null, code: 'F45' });
  });

  it('keeps the ident of an airport whose ICAO code changed', () => {
    expect(getAirport('KHTO')).toMatchObject({ ident: 'KHTO', icao: 'KJPX' });
  });

  it.each([
    ['KASE', 'Aspen-Pitkin County', 'Aspen'],
    ['EGGW', 'London Luton', 'Luton'],
    ['LFMN', "Nice-Côte d'Azur", 'Nice'],
  ])('shortens the names of %s to %s in %s', (ident, name, municipality) => {
    expect(getAirport(ident)).toMatchObject({ name, municipality });
  });

  it.each([
    ['EPKK', 'Kraków'],
    ['LFML', 'Marseille'],
    ['VTBD', 'Bangkok'],
  ])('gives %s the city that it serves, %s', (ident, municipality) => {
    expect(getAirport(ident).municipality).toBe(municipality);
  });

  it.each([
    ['KASE', 'America/Denver'],
    ['KSDL', 'America/Phoenix'],
    ['LSGG', 'Europe/Zurich'],
    ['YBCG', 'Australia/Brisbane'],
    ['ZWWW', 'Asia/Shanghai'],
  ])('puts %s in the zone %s', (ident, timeZone) => {
    expect(getAirport(ident).timeZone).toBe(timeZone);
  });
});

describe('formatAirportLocation', () => {
  it.each([
    ['KTEB', 'Teterboro, NJ'],
    ['LFMN', 'Nice, France'],
    ['WSSS', 'Singapore'],
  ])('formats %s as "%s"', (ident, expected) => {
    expect(formatAirportLocation(getAirport(ident))).toBe(expected);
  });
});

describe('generated airport data', () => {
  const allTables = Object.values({ ...dataTables, ...indexTables }).join('');

  it('has about 12,000 airports', () => {
    expect(Math.round(listAirports().length / 1000)).toBe(12);
  });

  it('gives every airport a name and a position', () => {
    const isComplete = ({ name, lat, lon }) => name !== '' && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

    expect(listAirports().filter((airport) => !isComplete(airport))).toEqual([]);
  });

  it('has only time zones that Intl accepts', () => {
    const timeZones = new Set(listAirports().map(({ timeZone }) => timeZone));

    expect(() => timeZones.forEach((timeZone) => new Intl.DateTimeFormat('en', { timeZone }))).not.toThrow();
  });

  it('is ASCII, which Hermes stores in one byte a character', () => {
    expect(allTables.match(/[^\n -~]/)).toBeNull();
  });

  it('fits its share of the bundle', () => {
    expect(allTables.length).toBeLessThan(MAX_DATA_BYTES);
  });
});
