import { analyzeStatement } from '@aurelane/domain/statement';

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
