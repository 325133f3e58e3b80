import { execFileSync } from 'node:child_process';

import { formatTerminalTime } from '@aurelane/domain/legFormat';

const SCRIPT = `
  import { formatArrivalTime } from '@aurelane/domain/legFormat';
  import { buildRequestLeg, buildScheduledLegs } from './functions/src/booking/storedLegs.js';
  for (const [fromIdent, toIdent, departLocalTime, minutes] of [['KTEB', 'EGGW', '2027-03-15T19:00', 400], ['RJTT', 'PHNL', '2027-03-25T10:00', 420]]) {
    console.log(formatArrivalTime(buildScheduledLegs([buildRequestLeg({ fromIdent, toIdent, departLocalTime })], [minutes])[0]));
  }`;

describe('formatArrivalTime', () => {
  it.each(['Pacific/Kiritimati', 'Europe/London', 'America/Los_Angeles'])(
    'reads the same on a device in %s',
    (deviceZone) => {
      const output = execFileSync(process.execPath, ['--input-type=module', '--eval', SCRIPT], {
        env: { TZ: deviceZone, LC_ALL: 'en_US.UTF-8' },
        encoding: 'utf8',
      });

      expect(output).toMatch(/^5:40\sAM \+1 GMT\n10:00\sPM −1 HST\n$/);
    },
  );
});

describe('formatTerminalTime', () => {
  it.each([
    ['2027-01-16T09:30', /^9:10\sAM EST$/],
    ['2027-01-16T00:10', /^11:50\sPM EST on Jan 15$/],
  ])('for a departure at %s reads %s', (departLocalTime, expectedPattern) => {
    const leg = {
      departLocalTime,
      departAt: Date.parse(`${departLocalTime}-05:00`),
      departZoneLabel: 'EST',
      from: { timeZone: 'America/New_York' },
    };

    expect(formatTerminalTime(leg)).toMatch(expectedPattern);
  });
});
