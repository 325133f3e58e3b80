import { buildWholeDayPeriod } from '@aurelane/domain/aircraftSchedule';

describe('buildWholeDayPeriod', () => {
  it('covers a day that has no midnight', () => {
    expect(buildWholeDayPeriod('2027-03-14', '2027-03-14', 'America/Havana')).toMatchObject({
      startDate: '2027-03-14',
      endDate: '2027-03-14',
    });
  });
});
