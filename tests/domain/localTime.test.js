import { execFileSync } from 'node:child_process';

import { addLocalMonths, convertLocalTimeToInstant } from '@aurelane/domain/localTime';

const { DateTimeFormat } = Intl;

const CONVERSIONS = [
  ['2027-03-28T01:30', 'America/Los_Angeles', '2027-03-28T08:30Z'],
  ['2027-03-14T02:30', 'Europe/London', '2027-03-14T02:30Z'],
  ['2027-03-14T03:00', 'America/New_York', '2027-03-14T07:00Z'],
  ['2027-01-15T09:30', 'Asia/Kathmandu', '2027-01-15T03:45Z'],
  ['2027-01-15T09:30', 'America/St_Johns', '2027-01-15T13:00Z'],
];

describe('convertLocalTimeToInstant', () => {
  it.each(['UTC', 'Europe/London', 'America/New_York', 'Australia/Lord_Howe'])(
    'gives the same instants on a device in %s',
    (deviceZone) => {
      const script = `
      import { convertLocalTimeToInstant } from '@aurelane/domain/localTime';
      console.log(JSON.stringify(${JSON.stringify(CONVERSIONS)}.map(([time, zone]) => convertLocalTimeToInstant(time, zone))));`;

      const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
        env: { TZ: deviceZone },
      });

      expect(JSON.parse(output)).toEqual(CONVERSIONS.map(([, , expected]) => Date.parse(expected)));
    },
  );

  it('takes the earlier instant of a repeated time', () => {
    expect(convertLocalTimeToInstant('2027-11-07T01:30', 'America/New_York')).toBe(Date.parse('2027-11-07T05:30Z'));
  });

  it('converts in a zone that the device knows only by its older name', () => {
    const rejectZone = () => {
      throw new RangeError('Invalid timeZone');
    };
    const formatSpy = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) =>
        options.timeZone === 'Asia/Kolkata' ? rejectZone() : new DateTimeFormat(locale, options),
      );

    const instant = convertLocalTimeToInstant('2027-01-15T09:30', 'Asia/Kolkata');

    formatSpy.mockRestore();
    expect(instant).toBe(Date.parse('2027-01-15T04:00Z'));
  });

  it('throws for a nonexistent time', () => {
    expect(() => convertLocalTimeToInstant('2027-03-14T02:30', 'America/New_York')).toThrow(RangeError);
  });
});

describe('addLocalMonths', () => {
  it('crosses a year boundary', () => {
    expect(addLocalMonths('2027-01', -1)).toBe('2026-12');
  });
});
