import airportData from './generated/airportData.js';

let airportsByIdent;

export function loadAirports() {
  airportsByIdent ??= new Map(JSON.parse(airportData).map((airport) => [airport.ident, airport]));
  return airportsByIdent;
}

/** Returns the airport with `ident`, or null. */
export function getAirport(ident) {
  return loadAirports().get(ident) ?? null;
}

export function formatAirportLocation({ municipality, region, country }) {
  return [municipality, country === 'US' ? region : country].filter(Boolean).join(', ');
}
