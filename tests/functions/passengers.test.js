import { hasCurrentScan } from '@aurelane/domain/passenger';

import { createAccount } from '../support/accountBuilders';
import { callAs, callAsStaff, createFlight, createRequest } from '../support/bookingBuilders';
import { createPassenger, createScan } from '../support/passengerBuilders';
import {
  dependencies,
  expectRefusal,
  fetchDocument,
  fetchMatchingRecords,
  fetchUserRecord,
  fetchUserRecords,
  writeDocument,
} from '../support/server';

let client;
let passenger;

beforeEach(async () => {
  client = await createAccount();
  passenger = await createPassenger(client, { idNumber: 'x548 229-930' });
});

const getSecretPath = ({ userId, id }) => `passengerSecrets/${userId}:${id}`;
const revealId = ({ userId, id }) => callAsStaff('revealPassengerId', { userId, passengerId: id });
const updatePassenger = (fields) => callAs(client, 'updatePassenger', { passengerId: passenger.id, fields });
const deletePassenger = () => callAs(client, 'deletePassenger', { passengerId: passenger.id });

describe('ID numbers', () => {
  it('gives the phone the last four characters', () => {
    expect(passenger.idNumberLast4).toBe('9930');
  });

  it('stores the number nowhere in plain text', async () => {
    await revealId(passenger);
    const secret = await fetchDocument(getSecretPath(passenger));

    const storedText = JSON.stringify([
      passenger,
      secret,
      Buffer.from(secret.idNumberEnc, 'base64').toString(),
      await fetchMatchingRecords('auditEvents', 'userId', client.userId),
    ]);

    expect(storedText).not.toContain('548229930');
  });

  it('keeps the number when an update has none', async () => {
    await updatePassenger({ weightKg: 80 });

    expect(await revealId(passenger)).toEqual({ idNumber: 'X548229930' });
  });

  it('replaces the number when an update has one', async () => {
    await updatePassenger({ idNumber: 'Z11112222' });

    expect(await revealId(passenger)).toEqual({ idNumber: 'Z11112222' });
  });

  it('audits a reveal', async () => {
    await revealId(passenger);

    expect(await fetchMatchingRecords('auditEvents', 'recordIds.passengerId', passenger.id)).toMatchObject([
      { operation: 'revealPassengerId' },
    ]);
  });

  it('rejects altered ciphertext', async () => {
    const ciphertext = Buffer.from((await fetchDocument(getSecretPath(passenger))).idNumberEnc, 'base64');
    ciphertext[30] ^= 1;
    await writeDocument(getSecretPath(passenger), { idNumberEnc: ciphertext.toString('base64') });

    await expect(revealId(passenger)).rejects.toThrow('invalid tag');
  });

  it('rejects ciphertext that was moved from another passenger', async () => {
    const { idNumberEnc } = await fetchDocument(getSecretPath(await createPassenger(client)));
    await writeDocument(getSecretPath(passenger), { idNumberEnc });

    await expect(revealId(passenger)).rejects.toThrow('invalid tag');
  });
});

describe('passenger fields', () => {
  it.each([
    { weightKg: 19 },
    { weightKg: 251 },
    { dob: '2199-01-01' },
    { dob: '1980-02-30' },
    { fullName: 'x'.repeat(201) },
    { idNumber: '1234' },
  ])('refuses %j', async (fields) => {
    await expectRefusal(updatePassenger(fields), 'invalid-input');
  });

  it('refuses the 501st passenger', async () => {
    await Promise.all(
      Array.from({ length: 499 }, (_, index) => writeDocument(`users/${client.userId}/passengers/filler${index}`, {})),
    );

    await expectRefusal(createPassenger(client), 'passenger-limit');
  });

  it('does not find another user’s passenger', async () => {
    await expectRefusal(
      callAs(await createAccount(), 'updatePassenger', { passengerId: passenger.id, fields: {} }),
      'not-found',
    );
  });

  it('refuses a request that names another user’s passenger', async () => {
    await expectRefusal(createRequest(await createAccount(), { passengerIds: [passenger.id] }), 'passenger-not-found');
  });
});

describe('deletePassenger', () => {
  it('names the open request that the passenger is on', async () => {
    await createRequest(client, { passengerIds: [passenger.id] });

    await expect(deletePassenger()).rejects.toMatchObject({
      details: { reason: 'passenger-on-trip', route: 'TEB → ASE' },
    });
  });

  it('refuses while the passenger is on an upcoming flight', async () => {
    await createFlight(client, { request: await createRequest(client, { passengerIds: [passenger.id] }) });

    await expectRefusal(deletePassenger(), 'passenger-on-trip');
  });

  it('deletes the ID number, scans and their files', async () => {
    await createScan(client, passenger.id);

    await deletePassenger();

    const remainingRecords = await Promise.all([
      fetchUserRecords(client, 'documents'),
      fetchMatchingRecords('media', 'userId', client.userId),
      fetchMatchingRecords('passengerSecrets', 'userId', client.userId),
    ]);
    expect(remainingRecords.flat()).toEqual([]);
  });
});

describe('a scan', () => {
  let documentId;

  beforeEach(async () => {
    documentId = await createScan(client, passenger.id);
  });

  const fetchIsCovered = async () => hasCurrentScan(await fetchUserRecord(client, 'passengers', passenger.id));

  it('still covers an ID whose number is corrected', async () => {
    await updatePassenger({ idNumber: 'X548229931' });

    expect(await fetchIsCovered()).toBe(true);
  });

  it.each([{ idExpiry: '2109-01-01' }, { idType: 'licence' }])('does not cover a new ID with %j', async (fields) => {
    await updatePassenger(fields);

    expect(await fetchIsCovered()).toBe(false);
  });

  it('covers nothing once it is deleted', async () => {
    await callAs(client, 'deleteScanDocument', { documentId });

    expect(await fetchIsCovered()).toBe(false);
  });

  it('leaves no encrypted chunk once it is deleted', async () => {
    const [manifest] = await fetchMatchingRecords('media', 'userId', client.userId);

    await callAs(client, 'deleteScanDocument', { documentId });

    expect(await dependencies.firestore.collection(`media/${manifest.id}/chunks`).listDocuments()).toEqual([]);
  });
});
