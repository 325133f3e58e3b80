export const DEFAULT_CURRENCY = 'USD';

/** An optional group of text fields is absent when all of them are blank. */
export function convertBlankToNull(fields) {
  return Object.values(fields ?? {}).some((text) => text?.trim()) ? fields : null;
}

/** Returns the fields of `initialValues` that were edited, so that an update cannot undo a colleague's change. */
export function pickChangedValues(values, initialValues) {
  const changedNames = Object.keys(initialValues).filter(
    (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}
