import { formatCountdown, formatMinutes } from '@aurelane/domain/duration';
import { subtractHours } from '@aurelane/domain/hours';
import { formatAmount, formatPrice } from '@aurelane/domain/money';
import { formatMonogram } from '@aurelane/domain/text';

describe('money', () => {
  it.each([
    [4_945_000, '$49,450'],
    [4_945_050, '$49,450.50'],
  ])('formats the price %i as %s', (priceCents, expected) => {
    expect(formatPrice(priceCents, 'USD')).toBe(expected);
  });

  it('formats a credit with a minus sign and cents', () => {
    expect(formatAmount(-9_688_000, 'USD')).toBe('−$96,880.00');
  });
});

describe('durations', () => {
  it.each([
    [45, '45 min'],
    [240, '4 h'],
    [245, '4 h 05 min'],
  ])('formats %i minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });

  it('counts down the last minute in seconds', () => {
    expect(formatCountdown(41_200)).toBe('42 s');
  });
});

describe('subtractHours', () => {
  it('leaves no floating-point error', () => {
    expect(subtractHours(3.3, 1.1)).toBe(2.2);
  });
});

describe('formatMonogram', () => {
  it.each([
    ['Eleanor de la Whitmore', 'EW'],
    ['Ольга', 'О'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(formatMonogram(name)).toBe(expected);
  });
});
