import { addFlownLegs, getCurrentMonthHours } from '@aurelane/domain/aircraft';
import { buildWholeDayPeriod } from '@aurelane/domain/aircraftSchedule';
import { buildStatementCsv } from '@aurelane/domain/csvExport';
import { analyzeStatement } from '@aurelane/domain/statement';

describe('monthly hours', () => {
  const newAircraft = { timeZone: 'America/New_York', openingHours: 100, hoursByMonth: {} };
  const aircraft = {
    ...newAircraft,
    ...addFlownLegs(newAircraft, [{ departAt: Date.parse('2027-01-20T12:00Z'), actualMinutes: 90 }], 'owner'),
  };

  it.each([
    ['2027-02-01T04:59Z', 1.5],
    ['2027-02-01T05:00Z', 0],
  ])('at %s are %d, by the home airport’s month', (isoTime, expectedHours) => {
    expect(getCurrentMonthHours(aircraft, Date.parse(isoTime)).monthHours).toBe(expectedHours);
  });
});

describe('buildWholeDayPeriod', () => {
  it('covers a day that has no midnight', () => {
    expect(buildWholeDayPeriod('2027-03-14', '2027-03-14', 'America/Havana')).toMatchObject({
      startDate: '2027-03-14',
      endDate: '2027-03-14',
    });
  });
});

describe('analyzeStatement', () => {
  const buildStatement = (month, totalCents) => ({ month, totalCents, currency: 'USD', flightHours: 4 });
  const statements = [
    buildStatement('2027-04', 900),
    buildStatement('2027-02', 200),
    buildStatement('2027-01', 500),
    buildStatement('2026-12', 7000),
  ];

  it.each([
    ['changeCents', -300],
    ['yearToDateCents', 700],
    ['centsPerFlightHour', 50],
  ])('calculates %s', (name, expected) => {
    expect(analyzeStatement(statements[1], statements)[name]).toBe(expected);
  });

  it('has no change when the previous month is missing', () => {
    expect(analyzeStatement(statements[0], statements).changeCents).toBeNull();
  });
});

describe('buildStatementCsv', () => {
  const buildRow = (description) =>
    buildStatementCsv(
      [{ date: '2027-01-02', category: 'Fuel', description, vendor: '', amountCents: -150 }],
      'USD',
    ).split('\r\n')[1];

  it.each(['=SUM(A1)', '+1', '-2+3', '@cmd', '=1\n+2'])(
    'keeps %j as text, and the amount as a number',
    (description) => {
      expect(buildRow(description)).toBe(`2027-01-02,Fuel,"'${description}",,-1.50,USD`);
    },
  );
});
