import { formatAmount, formatPrice } from '@aurelane/domain/money';

describe('formatPrice', () => {
  it.each([
    [4_945_000, '$49,450'],
    [4_945_050, '$49,450.50'],
  ])('formats the price %i as %s', (priceCents, expected) => {
    expect(formatPrice(priceCents, 'USD')).toBe(expected);
  });
});

describe('formatAmount', () => {
  it('formats a credit with a minus sign and cents', () => {
    expect(formatAmount(-9_688_000, 'USD')).toBe('−$96,880.00');
  });
});
