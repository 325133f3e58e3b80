/**
 * Returns the `conventions` (date orders or decimal separators) that can read the most cells. `cellReadings` has one
 * object per cell, with the cell's value under each convention that can read it.
 */
export function selectConventions(conventions, cellReadings) {
  const counts = conventions.map((convention) => cellReadings.filter((readings) => convention in readings).length);
  return conventions.filter((_, index) => counts[index] === Math.max(...counts));
}

/** Returns the distinct values of a cell under `conventions`. A convention that cannot read it gives undefined. */
export function listPossibleValues(readings, conventions) {
  return [...new Set(conventions.map((convention) => readings[convention]))];
}
