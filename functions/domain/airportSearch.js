import { loadAirports } from './airports.js';

const MAX_RESULT_COUNT = 20;

export function searchAirports(query) {
  const prefix = query.trim().toLowerCase();
  const isMatch = ({ ident, code, name, municipality }) =>
    [ident, code, name, municipality].some((text) => text.toLowerCase().startsWith(prefix));
  return prefix ? [...loadAirports().values()].filter(isMatch).slice(0, MAX_RESULT_COUNT) : [];
}
