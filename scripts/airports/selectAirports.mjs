import { find as findTimeZones } from 'geo-tz/all';

import { createDisplayNames } from './displayNames.mjs';
import { groupBy } from './groupBy.mjs';

const MIN_PAVED_LENGTH_FT = 3000;
const LONG_RUNWAY_LENGTH_FT = 5000;
const PAVED_SURFACE = /^(asp|con|pem|bit|pav|tar)/i;
const MILITARY_NAME = /\b(Air (Force )?(Base|Station)|Airbase|Army|Naval|Military|Joint Base|RAF|RAAF|AFB|NAS|MCAS)\b/;
const TYPE_PROMINENCE = { large_airport: 11, medium_airport: 6, small_airport: 0 };
const PROMINENCE_POINTS = { destination: 5, scheduledService: 3, longRunway: 2, iataCode: 1, military: -6 };

function isJetAirport(row, pavedLengths) {
  if (row.type !== 'small_airport') {
    return row.type in TYPE_PROMINENCE;
  }
  const isServed = row.iata_code !== '' && (pavedLengths.length > 0 || row.scheduled_service === 'yes');
  return isServed || pavedLengths.some((length) => length >= MIN_PAVED_LENGTH_FT);
}

function isMilitary(row) {
  return MILITARY_NAME.test(row.name) && row.scheduled_service !== 'yes';
}

/** Returns how likely a client is to mean this airport, from 0 to 22. */
function calculateProminence(row, pavedLengths, destinations) {
  const isDestination = destinations.some(({ idents }) => idents.includes(row.ident));
  const isFirstChoice = destinations.some(({ idents }) => idents[0] === row.ident);
  // OurAirports' sizes understate a business airport such as Teterboro.
  const type = isFirstChoice && row.type === 'medium_airport' ? 'large_airport' : row.type;
  const points = [
    TYPE_PROMINENCE[type],
    isDestination ? PROMINENCE_POINTS.destination : 0,
    row.scheduled_service === 'yes' ? PROMINENCE_POINTS.scheduledService : 0,
    pavedLengths.some((length) => length >= LONG_RUNWAY_LENGTH_FT) ? PROMINENCE_POINTS.longRunway : 0,
    row.iata_code ? PROMINENCE_POINTS.iataCode : 0,
    isMilitary(row) ? PROMINENCE_POINTS.military : 0,
  ];
  const total = points.reduce((sum, value) => sum + value);
  return Math.max(0, total);
}

function findTimeZone(row, { lat, lon }) {
  // Gold Coast's runway crosses a state border, and the airport keeps Queensland time.
  if (row.ident === 'YBCG') {
    return 'Australia/Brisbane';
  }
  // Flights in Xinjiang are scheduled in Beijing time.
  return row.iso_country === 'CN' ? 'Asia/Shanghai' : findTimeZones(lat, lon)[0];
}

// OurAirports leaves `icao_code` blank for some airports that have it as their `gps_code`.
function findIcaoCode(row) {
  return row.icao_code || (/^[A-Z]{4}$/.test(row.gps_code) ? row.gps_code : '');
}

function createAirport(row, prominence) {
  const position = { lat: Number(row.latitude_deg), lon: Number(row.longitude_deg) };
  return {
    ident: row.ident,
    iata: row.iata_code,
    icao: findIcaoCode(row),
    gpsCode: row.gps_code,
    localCode: row.local_code,
    ...createDisplayNames(row, position),
    fullName: row.name,
    localities: row.municipality.split(/[,/()]/),
    keywords: row.keywords.split(','),
    region: row.iso_region.slice(3),
    country: row.iso_country,
    continent: row.continent,
    ...position,
    timeZone: findTimeZone(row, position),
    isMilitary: isMilitary(row),
    prominence,
  };
}

/** Returns the open airports that jets use, from the rows of airports.csv and runways.csv. */
export function selectAirports(airportRows, runwayRows, destinations) {
  const pavedRunways = runwayRows.filter(({ closed, surface }) => closed === '0' && PAVED_SURFACE.test(surface));
  const runwaysByIdent = groupBy(pavedRunways, (runway) => runway.airport_ident);

  return airportRows.flatMap((row) => {
    const pavedLengths = (runwaysByIdent.get(row.ident) ?? []).map((runway) => Number(runway.length_ft));
    if (!isJetAirport(row, pavedLengths) || /duplicate|under construction/i.test(row.name)) {
      return [];
    }
    return [createAirport(row, calculateProminence(row, pavedLengths, destinations))];
  });
}
