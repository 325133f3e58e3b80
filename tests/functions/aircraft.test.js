import { randomUUID } from 'node:crypto';

import { DEFAULT_PREFERENCE_FIELDS } from '@aurelane/domain/preferenceSheet';

import { createAccount } from '../support/accountBuilders';
import {
  createAircraft,
  createMaintenanceWindow,
  createOwnerWithAircraft,
  createStatement,
} from '../support/aircraftBuilders';
import {
  buildLegInput,
  callAs,
  callAsStaff,
  completeFlight,
  createFlight,
  createQuote,
  createRequest,
  getRelativeDate,
} from '../support/bookingBuilders';
import { verifyPdfSignature } from '../support/pdfInspection';
import { dependencies, expectRefusal, fetchUserRecord, fetchUserRecords } from '../support/server';

const FLIGHT_DATE = getRelativeDate(7);
let owner;
let aircraft;
let client;

beforeEach(async () => {
  ({ owner, aircraft } = await createOwnerWithAircraft());
  client = await createAccount({ name: 'Daniel Okafor' });
});

const bookFlight = (account) => createFlight(account, { confirmation: { tailNumber: aircraft.tailNumber } });
const blockDate = (bookingId = randomUUID()) =>
  callAs(owner, 'blockAircraftDates', {
    bookingId,
    aircraftId: aircraft.id,
    startDate: FLIGHT_DATE,
    endDate: FLIGHT_DATE,
  });
const fetchBookings = () => fetchUserRecords(owner, 'aircraftBookings');

describe('confirming a flight on a managed tail', () => {
  it('books the calendar', async () => {
    await bookFlight(client);

    expect(await fetchBookings()).toMatchObject([{ kind: 'charter', startDate: FLIGHT_DATE }]);
  });

  it('tells the owner nothing about who chartered it', async () => {
    const flight = await bookFlight(client);

    expect(JSON.stringify(await fetchBookings())).not.toMatch(new RegExp(`${client.userId}|${flight.id}|Okafor|ASE`));
  });

  it.each([
    ['maintenance', () => createMaintenanceWindow(aircraft, FLIGHT_DATE)],
    ['another flight', () => bookFlight(owner)],
    ['blocked dates', () => blockDate()],
  ])('is refused when it overlaps %s', async (_, createEvent) => {
    await createEvent();

    await expectRefusal(bookFlight(client), 'aircraft-unavailable');
  });

  it('lets the owner fly on their own blocked dates', async () => {
    await blockDate();

    expect((await bookFlight(owner)).status).toBe('confirmed');
  });
});

describe('a flight on a managed tail', () => {
  let flight;
  let flightInput;

  beforeEach(async () => {
    flight = await bookFlight(client);
    flightInput = { userId: client.userId, flightId: flight.id };
  });

  it('adds its actual hours on completion', async () => {
    await completeFlight(flight, [252]);

    expect(await fetchUserRecord(owner, 'aircraft', aircraft.id)).toMatchObject({
      charterHours: 4.2,
      ownerHours: 0,
      totalHours: 1804.2,
    });
  });

  it('leaves the calendar on cancellation', async () => {
    await callAsStaff('cancelFlight', { ...flightInput, reason: 'Weather' });

    expect(await fetchBookings()).toEqual([]);
  });

  it('moves on the calendar with its time', async () => {
    await callAsStaff('updateFlight', { ...flightInput, legs: [buildLegInput('KTEB', 'KASE', 9)] });

    expect(await fetchBookings()).toMatchObject([{ startDate: getRelativeDate(9) }]);
  });

  it('leaves the calendar when it moves to another tail', async () => {
    await callAsStaff('updateFlight', { ...flightInput, tailNumber: 'N731AL' });

    expect(await fetchBookings()).toEqual([]);
  });

  it('cannot be released by the owner', async () => {
    const [booking] = await fetchBookings();

    await callAs(owner, 'releaseAircraftDates', { bookingId: booking.id });

    expect(await fetchBookings()).toHaveLength(1);
  });
});

describe('a round trip on a managed tail', () => {
  async function bookLegs(...legs) {
    const request = await createRequest(client, { legs });
    return createFlight(client, {
      request,
      flightMinutes: legs.map(() => 60),
      confirmation: { tailNumber: aircraft.tailNumber },
    });
  }
  const bookRoundTrip = (returnDayOffset) =>
    bookLegs(buildLegInput('KTEB', 'KBOS', 7, '09:00'), buildLegInput('KBOS', 'KTEB', returnDayOffset, '18:00'));
  const bookAfternoonFlight = () => bookLegs(buildLegInput('KTEB', 'KPHL', 7, '14:00'));

  it('holds the aircraft while it waits for a return that day', async () => {
    await bookRoundTrip(7);

    await expectRefusal(bookAfternoonFlight(), 'aircraft-unavailable');
  });

  it('frees the aircraft before a return that is days later', async () => {
    await bookRoundTrip(10);

    expect((await bookAfternoonFlight()).status).toBe('confirmed');
  });

  it('takes a leg that was not flown off the calendar', async () => {
    await completeFlight(await bookRoundTrip(10), [60, 0]);

    expect(await fetchBookings()).toMatchObject([{ startDate: FLIGHT_DATE }]);
  });
});

describe('owner operations', () => {
  it('refuses a price on a quote for the owner’s aircraft', async () => {
    const request = await createRequest(owner, { aircraftId: aircraft.id });

    await expectRefusal(createQuote(owner, { request, priceCents: 100 }), 'own-aircraft-has-no-price');
  });

  it('does not find another owner’s aircraft', async () => {
    const { owner: otherOwner } = await createOwnerWithAircraft();

    await expectRefusal(createRequest(otherOwner, { aircraftId: aircraft.id }), 'not-found');
  });

  it('refuses a second aircraft with the same registration', async () => {
    await expectRefusal(
      createAircraft(owner, { tailNumber: `n-${aircraft.tailNumber.slice(1)}` }),
      'tail-number-exists',
    );
  });

  it('numbers each preference sheet once', async () => {
    for (const sheetId of ['first', 'second', 'first']) {
      await callAs(owner, 'savePreferenceSheet', {
        sheetId,
        aircraftId: aircraft.id,
        fields: DEFAULT_PREFERENCE_FIELDS,
      });
    }

    expect(await fetchUserRecords(owner, 'preferenceSheets')).toMatchObject([
      { id: 'first', version: 1 },
      { id: 'second', version: 2 },
    ]);
  });
});

describe('postStatement', () => {
  it('computes the total from the lines', async () => {
    expect((await createStatement(aircraft, { totalCents: 1 })).totalCents).toBe(1_520_767);
  });

  it('stores a PDF with a valid signature', async () => {
    const { pdfKey } = await createStatement(aircraft);

    expect(verifyPdfSignature(await dependencies.mediaStore.get(pdfKey))).toBe(true);
  });

  it('keeps the earlier revision of a corrected month', async () => {
    const original = await createStatement(aircraft);

    const correction = await createStatement(aircraft, {
      lines: [{ category: 'Crew', description: 'Salaries', amountCents: 100 }],
    });

    expect(correction).toMatchObject({ revision: 2, isCurrent: true });
    expect(await fetchUserRecord(owner, 'statements', original.id)).toEqual({ ...original, isCurrent: false });
  });

  it('does not change a posted statement when its ID is repeated', async () => {
    const original = await createStatement(aircraft);

    expect(await createStatement(aircraft, { statementId: original.id })).toEqual(original);
  });

  it('stores 2,000 lines', async () => {
    const lines = Array.from({ length: 2000 }, (_, index) => ({
      category: 'Fuel',
      description: `Uplift ${index}`,
      amountCents: 1,
    }));

    const statement = await createStatement(aircraft, { lines });

    expect(await fetchUserRecords(owner, `statements/${statement.id}/lines`)).toHaveLength(2000);
  });

  it('refuses 2,001 lines', async () => {
    await expectRefusal(
      createStatement(aircraft, { lines: Array(2001).fill({ category: 'Fuel', description: '', amountCents: 1 }) }),
      'invalid-input',
    );
  });
});
