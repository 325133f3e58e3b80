import { execFileSync } from 'node:child_process';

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
