const MAX_AMOUNT_TEXT_LENGTH = 40;
const CURRENCY_CODES = 'USD EUR GBP CHF CAD AUD NZD AED SAR QAR SGD HKD JPY CNY INR BRL MXN ZAR SEK NOK DKK PLN CZK';
const CURRENCY_PATTERN = new RegExp(
  `(?<![a-z])(?:${CURRENCY_CODES.replaceAll(' ', '|')})(?![a-z])|(?:\\b[a-z]{1,2})?\\p{Sc}`,
  'giu',
);
// A minus sign before or after the number, parentheses, or "CR".
const NEGATIVE_PATTERN = /^(?:-(.+)|(.+)-|\((.+)\)|(.+)cr)$/i;
const NUMBER_PATTERNS_BY_SEPARATOR = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?(e[+-]?\d+)?$/i,
  ',': /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d*))?(e[+-]?\d+)?$/i,
};

export const DECIMAL_SEPARATORS = Object.keys(NUMBER_PATTERNS_BY_SEPARATOR);

export function removeCurrency(text) {
  return text.replace(CURRENCY_PATTERN, '').trim();
}

/** Returns the first currency sign or code in `text`, or ''. */
export function findCurrency(text) {
  return text.match(CURRENCY_PATTERN)?.[0].toUpperCase() ?? '';
}

/** Returns the number in `text` under each decimal separator that can read it: "1,234" is 1234 or 1.234. */
export function parseAmountReadings(text) {
  const readings = {};
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) {
    return readings;
  }
  const signedText = removeCurrency(text.normalize('NFKC')).replace(/[−\p{Pd}]/gu, '-');
  const negatedText = NEGATIVE_PATTERN.exec(signedText)?.slice(1).find(Boolean);
  const digits = (negatedText ?? signedText.replace(/^\+|dr$/i, '')).trim();

  for (const [separator, pattern] of Object.entries(NUMBER_PATTERNS_BY_SEPARATOR)) {
    const [, integer, fraction = '', exponent = ''] = pattern.exec(digits) ?? [];
    if (integer || fraction) {
      readings[separator] = Number(`${negatedText ? '-' : ''}${integer.replace(/\D/g, '')}.${fraction}${exponent}`);
    }
  }
  return readings;
}

export function isAmountText(text) {
  return Object.keys(parseAmountReadings(text)).length > 0;
}
