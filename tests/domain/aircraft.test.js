import { addFlownLegs, getCurrentMonthHours } from '@aurelane/domain/aircraft';

describe('getCurrentMonthHours', () => {
  const newAircraft = { timeZone: 'America/New_York', openingHours: 100, hoursByMonth: {} };
  const aircraft = {
    ...newAircraft,
    ...addFlownLegs(newAircraft, [{ departAt: Date.parse('2027-01-20T12:00Z'), actualMinutes: 90 }], 'owner'),
  };

  it.each([
    ['2027-02-01T04:59Z', 1.5],
    ['2027-02-01T05:00Z', 0],
  ])('at %s returns %d, by the home airport’s month', (isoTime, expectedHours) => {
    expect(getCurrentMonthHours(aircraft, Date.parse(isoTime)).monthHours).toBe(expectedHours);
  });
});
