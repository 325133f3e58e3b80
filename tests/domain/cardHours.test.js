import { calculateCardHours, listCardHourRows } from '@aurelane/domain/cardHours';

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
