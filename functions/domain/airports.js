import { findRow } from './airportTable.js';
import { AIRPORT_TABLE, AREA_TABLE, AREA_NAME_TABLE } from './generated/airportData.js';

/** Returns the airport with the OurAirports `ident`, or null. */
export function getAirport(ident) {
  const row = typeof ident === 'string' ? findRow(AIRPORT_TABLE, ident) : null;
  if (!row) {
    return null;
  }
  const [, iata, icao, localCode, name, municipality, lat, lon, areaId] = row;
  const [, region, country, continent, timeZone] = findRow(AREA_TABLE, areaId);
  return {
    ident,
    iata: iata || null,
    icao: icao || null,
    code: iata || localCode || ident,
    name,
    municipality: municipality || name,
    region,
    country,
    continent,
    lat: Number(lat),
    lon: Number(lon),
    timeZone,
  };
}

/** Returns the English name of a country ("CH") or of a US, Canadian or Australian state ("US-NJ"), or "". */
export function getAreaName(isoCode) {
  return findRow(AREA_NAME_TABLE, isoCode)?.[1] ?? '';
}

/** Returns "Teterboro, NJ" in the US and "Nice, France" elsewhere. */
export function formatAirportLocation({ municipality, region, country }) {
  const area = country === 'US' ? region : getAreaName(country);
  return municipality === area ? area : [municipality, area].filter(Boolean).join(', ');
}
