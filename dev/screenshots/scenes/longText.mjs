import { seedAccount } from '../../server/seed/seedAccount.js';
import { seedAircraft } from '../../server/seed/seedAircraft.js';
import { seedCard } from '../../server/seed/seedMembership.js';
import { seedPassengers } from '../../server/seed/seedPassengers.js';
import { buildLegInput, seedTrip } from '../../server/seed/seedTrip.js';

const LONG_NAME = 'Maximiliana-Alexandrina von Hohenzollern-Sigmaringen y Fitz-James Stuart';
const LONG_TYPE = 'Airbus ACJ320neo Corporate Jet, extended range';

async function seedLongTextAccount() {
  const concierge = { displayName: 'Bartholomew Featherstonehaugh-Cholmondeley', phone: '+44 (0)20 7946 0000' };
  const account = await seedAccount({
    userId: 'longText',
    name: LONG_NAME,
    email: 'maximiliana.alexandrina.von.hohenzollern@example.com',
    roles: ['client', 'member', 'owner'],
    concierge,
  });
  const passengerIds = await seedPassengers(account, [[LONG_NAME, '1974-05-12', 61, 'passport', '561904821', 20]]);
  const legs = [
    buildLegInput('SBGL', 'SCEL', 9, '22:45'),
    buildLegInput('SCEL', 'MMSD', 12),
    buildLegInput('MMSL', 'NTAA', 15),
    buildLegInput('NTAA', 'VOTV', 25),
  ];
  const trip = { legs, paxCount: 19, passengerIds, aircraft: { aircraftType: LONG_TYPE, priceCents: 1_234_567_890 } };
  await seedTrip(account, { ...trip, stage: 'confirmed' });
  await seedTrip(account, { ...trip, stage: 'quoted' });
  await seedCard(account, { planId: 'super-midsize-50' });
  await seedAircraft(account, { tailNumber: 'VP-CLONG', type: LONG_TYPE, openingHours: 123_456.75 });
  return account;
}

export async function captureLongText(phone) {
  await phone.signIn(await seedLongTextAccount());
  await phone.waitForText('Quote for');
  await phone.captureScreen('long-home');
  const buttonsByScreen = {
    flight: /^Next flight ·/,
    request: /^Quote for/,
    passengers: 'Passengers',
    account: 'Account',
  };
  for (const [screenName, buttonName] of Object.entries(buttonsByScreen)) {
    await phone.pressButton(buttonName);
    await phone.captureScreen(`long-${screenName}`);
    await phone.pressButton('Back');
  }
  await phone.captureTabs('long');
}
