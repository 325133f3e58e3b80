import { formatMonogram } from '@aurelane/domain/text';

describe('formatMonogram', () => {
  it.each([
    ['Eleanor de la Whitmore', 'EW'],
    ['Ольга', 'О'],
  ])('abbreviates %s as %s', (name, expected) => {
    expect(formatMonogram(name)).toBe(expected);
  });
});
