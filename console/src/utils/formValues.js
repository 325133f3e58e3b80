export const DEFAULT_CURRENCY = 'USD';

/** An optional group of text fields is absent when all of them are blank. */
export function convertBlankToNull(fields) {
  return Object.values(fields ?? {}).some((text) => text?.trim()) ? fields : null;
}
