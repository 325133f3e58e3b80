import { formatCountdown, formatMinutes } from '@aurelane/domain/duration';

describe('formatMinutes', () => {
  it.each([
    [45, '45 min'],
    [240, '4 h'],
    [245, '4 h 05 min'],
  ])('formats %i minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it('counts down the last minute in seconds', () => {
    expect(formatCountdown(41_200)).toBe('42 s');
  });
});
