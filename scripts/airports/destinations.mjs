import { readCsv } from './readCsv.mjs';

/** Reads the model-labelled tables of cities and resorts. Each has `names`, and `idents` in order of preference. */
export function readDestinations() {
  return ['cityAirports.csv', 'resortAirports.csv']
    .flatMap((fileName) => readCsv(import.meta.dirname, fileName))
    .map(({ names, airports }) => ({ names: names.split(';'), idents: airports.split(' ') }));
}

export function assertKnownIdents(destinations, airports) {
  const knownIdents = new Set(airports.map(({ ident }) => ident));
  const unknownIdents = destinations.flatMap(({ idents }) => idents).filter((ident) => !knownIdents.has(ident));
  if (unknownIdents.length > 0) {
    throw new RangeError(`destinations must list selected airports, received ${unknownIdents.join(', ')}`);
  }
}
