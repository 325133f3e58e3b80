const formatsByKey = new Map();

function formatCents(amountCents, currency, fractionDigitCount) {
  const key = `${currency}:${fractionDigitCount}`;
  if (!formatsByKey.has(key)) {
    const digitOptions = { minimumFractionDigits: fractionDigitCount, maximumFractionDigits: fractionDigitCount };
    formatsByKey.set(key, new Intl.NumberFormat(undefined, { style: 'currency', currency, ...digitOptions }));
  }
  const sign = amountCents < 0 ? '−' : '';
  return sign + formatsByKey.get(key).format(Math.abs(amountCents) / 100);
}

/** Formats an accounting amount, always with cents: "$61,284.40". */
export function formatAmount(amountCents, currency) {
  return formatCents(amountCents, currency, 2);
}

/** Formats a price, with cents only when it has some: "$49,450". */
export function formatPrice(priceCents, currency) {
  return formatCents(priceCents, currency, priceCents % 100 === 0 ? 0 : 2);
}
