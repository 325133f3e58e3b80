import { createAccount } from '../support/accountBuilders';
import { createOwnerWithAircraft } from '../support/aircraftBuilders';
import {
  buildLegInput,
  callAsStaff,
  createEmptyLeg,
  createFlight,
  createQuote,
  createRequest,
  getRelativeDate,
} from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { setUpConsole } from '../support/consoleBrowser';
import { createPassenger, createScan } from '../support/passengerBuilders';
import { fetchMatchingRecords, fetchUserRecords } from '../support/server';

const { openAsStaff } = setUpConsole();

describe('requests in the console', () => {
  it('withdraws a quote', async () => {
    const client = await createAccount();
    const driver = await openAsStaff(`/requests/${client.userId}/${(await createQuote(client)).requestId}`);

    await driver.completeDialog('Withdraw', {}, 'Withdraw quote');

    expect(await fetchUserRecords(client, 'quotes')).toMatchObject([{ closeReason: 'withdrawn' }]);
  });

  it('declines a request with a reason', async () => {
    const client = await createAccount();
    const driver = await openAsStaff(`/requests/${client.userId}/${(await createRequest(client)).id}`);

    await driver.completeDialog('Decline', { Reason: 'No slots that day.' }, 'Decline request');

    expect(await fetchUserRecords(client, 'flightRequests')).toMatchObject([
      { status: 'declined', declineReason: 'No slots that day.' },
    ]);
  });

  it('quotes an owner’s own aircraft with no price', async () => {
    const { owner, aircraft } = await createOwnerWithAircraft();
    const request = await createRequest(owner, { aircraftId: aircraft.id });
    const driver = await openAsStaff(`/requests/${owner.userId}/${request.id}`);

    await driver.completeDialog('Issue quote', { Seats: '8' }, 'Send quote');

    expect(await fetchUserRecords(owner, 'quotes')).toMatchObject([{ aircraftType: aircraft.type, priceCents: null }]);
  });

  it('quotes an empty leg at its listed price, with no card hours', async () => {
    const member = await createMember({ balanceHours: 50 });
    const emptyLeg = await createEmptyLeg({ priceCents: 890_000 });
    const request = await createRequest(member, { emptyLegId: emptyLeg.id, legs: [emptyLeg] });
    const driver = await openAsStaff(`/requests/${member.userId}/${request.id}`);

    await driver.pressButton('Issue quote');
    await driver.waitForText('Use proposal');
    await driver.submitDialog('Send quote');

    expect(await fetchUserRecords(member, 'quotes')).toMatchObject([{ priceCents: 890_000, cardHours: null }]);
  });

  it('enters a round trip that was booked by phone', async () => {
    const client = await createAccount();
    const driver = await openAsStaff('/requests');
    const returnLeg = driver.page.getByRole('group', { name: 'Leg 2' });

    await driver.pressButton('Phone booking');
    await driver.chooseOption('Client', client.email);
    await driver.chooseOption('From', 'TEB');
    await driver.chooseOption('To', 'ASE');
    await driver.fillFields({
      Departure: `${getRelativeDate(5)}T09:30`,
      Minutes: '245',
      'Aircraft type': 'Phenom 300',
      Seats: '7',
      Price: '61000',
    });
    await driver.pressButton('Add leg');
    await driver.chooseOption('To', 'TEB', returnLeg);
    await driver.fillFields({ Departure: `${getRelativeDate(8)}T15:00`, Minutes: '210' }, returnLeg);
    await driver.submitDialog('Save booking');

    expect(await fetchUserRecords(client, 'quotes')).toMatchObject([
      {
        status: 'accepted',
        priceCents: 6_100_000,
        legs: [
          { fromIdent: 'KTEB', flightMinutes: 245 },
          { fromIdent: 'KASE', flightMinutes: 210 },
        ],
      },
    ]);
  });
});

describe('flights in the console', () => {
  async function openFlight(client, overrides) {
    return openAsStaff(`/flights/${client.userId}/${(await createFlight(client, overrides)).id}`);
  }

  it('moves a departure without undoing a colleague’s change', async () => {
    const client = await createAccount();
    const { userId, id: flightId } = await createFlight(client);
    const departLocalTime = `${getRelativeDate(7)}T11:15`;
    const driver = await openAsStaff(`/flights/${userId}/${flightId}`);

    await driver.pressButton('Update');
    await driver.fillFields({ Departure: departLocalTime });
    await callAsStaff('updateFlight', { userId, flightId, tailNumber: 'N900XY' });
    await driver.submitDialog('Save changes');

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([
      { tailNumber: 'N900XY', legs: [{ departLocalTime }] },
    ]);
  });

  it('completes a flight with the minutes flown', async () => {
    const client = await createAccount();
    const { userId, id: flightId } = await createFlight(client);
    await callAsStaff('updateFlight', { userId, flightId, legs: [buildLegInput('KTEB', 'KASE', -1)] });
    const driver = await openAsStaff(`/flights/${userId}/${flightId}`);

    await driver.completeDialog('Complete', { 'Minutes flown, TEB → ASE': '238' }, 'Complete flight');

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([
      { status: 'completed', legs: [{ actualMinutes: 238 }] },
    ]);
  });

  it('cancels a flight with a reason', async () => {
    const client = await createAccount();
    const driver = await openFlight(client);

    await driver.completeDialog('Cancel flight', { Reason: 'Weather.' }, 'Cancel flight');

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([
      { status: 'cancelled', cancelReason: 'Weather.' },
    ]);
  });

  it('fetches an ID number and a scan only on a click, which is audited', async () => {
    const client = await createAccount();
    const passenger = await createPassenger(client, { fullName: 'James Whitmore', idNumber: 'X548229930' });
    await createScan(client, passenger.id);
    const fetchAuditedReads = async () =>
      (await fetchMatchingRecords('auditEvents', 'userId', client.userId))
        .map((event) => event.operation)
        .filter((operation) => ['openFile', 'revealPassengerId'].includes(operation))
        .sort();
    const driver = await openFlight(client, { request: await createRequest(client, { passengerIds: [passenger.id] }) });
    await driver.waitForText(/^Scan$/);
    expect(await fetchAuditedReads()).toEqual([]);

    await driver.pressButton('Reveal the ID number of James Whitmore (logged)');
    await driver.waitForText('Passport X548229930');
    await driver.pressButton('Open Passport, James Whitmore');
    await driver.waitForText('Download');

    expect(await fetchAuditedReads()).toEqual(['openFile', 'revealPassengerId']);
  });
});
