import { subtractHours } from '@aurelane/domain/hours';

describe('subtractHours', () => {
  it('leaves no floating-point error', () => {
    expect(subtractHours(3.3, 1.1)).toBe(2.2);
  });
});
