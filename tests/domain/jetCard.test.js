import { calculateCardExpiry, summarizeCard } from '@aurelane/domain/jetCard';

describe('calculateCardExpiry', () => {
  it('clamps to the end of a shorter month', () => {
    expect(calculateCardExpiry(Date.parse('2027-01-31T12:00Z'), 13).expiryDate).toBe('2028-02-29');
  });
});

describe('summarizeCard', () => {
  it('leaves an expired card only its reserved hours', () => {
    expect(summarizeCard({ totalHours: 50, balanceHours: 25, reservedHours: 4.3, expiresAt: 100 }, 100)).toMatchObject({
      balanceHours: 4.3,
      availableHours: 0,
    });
  });
});
