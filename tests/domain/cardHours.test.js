import { calculateCardHours, listCardHourRows } from '@aurelane/domain/cardHours';
import { calculateCardExpiry, summarizeCard } from '@aurelane/domain/jetCard';

const PLAN_TERMS = { taxiMinutes: 12, dailyMinimumMinutes: 90 };
const buildLeg = (flightMinutes, departLocalDate = '2027-01-15') => ({ departLocalDate, flightMinutes });

describe('calculateCardHours', () => {
  it.each([
    ['a 38-minute leg', [buildLeg(38)], 1.5],
    ['a 38-minute leg with a 42-minute return that day', [buildLeg(38), buildLeg(42)], 1.8],
    ['the same legs on two days', [buildLeg(38), buildLeg(42, '2027-01-16')], 3],
    ['a 152-minute leg', [buildLeg(152)], 2.8],
  ])('charges %s', (_, legs, expectedHours) => {
    expect(calculateCardHours(legs, PLAN_TERMS).totalHours).toBe(expectedHours);
  });
});

describe('listCardHourRows', () => {
  it('explains the minimum and a staff adjustment', () => {
    expect(listCardHourRows(calculateCardHours([buildLeg(38)], PLAN_TERMS), 1.2)).toEqual([
      { label: '38 min flight + 12 min taxi', hours: 0.9 },
      { label: 'To the 1.5 h daily minimum', hours: 0.6 },
      { label: 'Adjusted by operations', hours: -0.3 },
    ]);
  });
});

describe('card expiry', () => {
  it('clamps to the end of a shorter month', () => {
    expect(calculateCardExpiry(Date.parse('2027-01-31T12:00Z'), 13).expiryDate).toBe('2028-02-29');
  });

  it('leaves only the reserved hours', () => {
    expect(summarizeCard({ totalHours: 50, balanceHours: 25, reservedHours: 4.3, expiresAt: 100 }, 100)).toMatchObject({
      balanceHours: 4.3,
      availableHours: 0,
    });
  });
});
