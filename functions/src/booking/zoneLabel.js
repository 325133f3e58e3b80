// Each English locale abbreviates only its own region's zones, and prints the others as a GMT offset.
const LABEL_LOCALES = ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN', 'en-ZA', 'en-SG', 'en-HK'];
const OFFSET_LABEL_PATTERN = /^GMT[+-]/;

const formatsByKey = new Map();

function formatZoneName(instant, timeZone, locale) {
  const key = `${locale}:${timeZone}`;
  if (!formatsByKey.has(key)) {
    formatsByKey.set(key, new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }));
  }
  return formatsByKey
    .get(key)
    .formatToParts(instant)
    .find((part) => part.type === 'timeZoneName').value;
}

/** Returns the abbreviation of `timeZone` at `instant` ("EST", "CEST"), or an offset ("GMT+9") if it has none. */
export function getZoneLabel(instant, timeZone) {
  const hasAbbreviation = (locale) => !OFFSET_LABEL_PATTERN.test(formatZoneName(instant, timeZone, locale));
  return formatZoneName(instant, timeZone, LABEL_LOCALES.find(hasAbbreviation) ?? LABEL_LOCALES[0]).replace('-', '−');
}
