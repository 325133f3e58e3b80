import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createRulesEnvironment, expectDenied } from '../support/rulesEnvironment';

const ACCOUNT_COLLECTIONS = [
  'flightRequests',
  'quotes',
  'flights',
  'passengers',
  'documents',
  'jetCards',
  'cardUsage',
  'payments',
  'aircraft',
  'maintenanceWindows',
  'aircraftBookings',
  'statements',
  'statements/statement/lines',
  'preferenceSheets',
  'messages',
  'notifications',
];

const READERS_BY_COLLECTION = [
  ...ACCOUNT_COLLECTIONS.map((name) => [`users/owner/${name}`, ['owner', 'staff']]),
  ...['emptyLegs', 'cardPlans'].map((name) => [name, ['owner', 'staff']]),
  ...['auditEvents', 'threads'].map((name) => [name, ['staff']]),
  ...['loginCodes', 'passengerSecrets', 'pushTokens', 'media', 'media/file/chunks', 'users/owner/unlisted'].map(
    (name) => [name, []],
  ),
];

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});

afterAll(() => rules.cleanUp());

describe.each(READERS_BY_COLLECTION)('%s', (path, expectedReaders) => {
  beforeAll(() => rules.seedDocument(`${path}/record`, { status: 'offered' }));

  it.each([
    ['get', (firestore) => getDoc(doc(firestore, path, 'record'))],
    ['list', (firestore) => getDocs(collection(firestore, path))],
  ])(`allows %s to [${expectedReaders}] only`, async (_, read) => {
    expect(await rules.listAllowedCallers(read)).toEqual(expectedReaders);
  });

  it.each([
    ['create', (firestore) => setDoc(doc(firestore, path, 'created'), { status: 'accepted' })],
    ['update', (firestore) => updateDoc(doc(firestore, path, 'record'), { status: 'accepted' })],
    ['delete', (firestore) => deleteDoc(doc(firestore, path, 'record'))],
  ])('denies %s to every caller', async (_, write) => {
    expect(await rules.listAllowedCallers(write)).toEqual([]);
  });
});

describe.each(['disabled', 'selfRegistered'])('a %s user', (callerName) => {
  it.each(['', ...ACCOUNT_COLLECTIONS.map((name) => `/${name}/record`)])(
    'cannot read users/{own}%s',
    async (subpath) => {
      await expectDenied(getDoc(doc(rules.clients[callerName], `users/${callerName}${subpath}`)));
    },
  );

  it('cannot make their own account active', async () => {
    await expectDenied(
      setDoc(doc(rules.clients[callerName], 'users', callerName), { status: 'active' }, { merge: true }),
    );
  });
});

describe('users', () => {
  it('allows get to the user and staff only', async () => {
    expect(await rules.listAllowedCallers((firestore) => getDoc(doc(firestore, 'users/owner')))).toEqual([
      'owner',
      'staff',
    ]);
  });

  it('allows list to staff only', async () => {
    expect(await rules.listAllowedCallers((firestore) => getDocs(collection(firestore, 'users')))).toEqual(['staff']);
  });

  it('denies delete to every caller', async () => {
    expect(await rules.listAllowedCallers((firestore) => deleteDoc(doc(firestore, 'users/owner')))).toEqual([]);
  });

  it.each([{ biometricLock: true }, { 'notifPrefs.offer': false }])('allows %j to the user only', async (fields) => {
    expect(await rules.listAllowedCallers((firestore) => updateDoc(doc(firestore, 'users/owner'), fields))).toEqual([
      'owner',
    ]);
  });

  it.each([
    { roles: ['staff'] },
    { status: 'disabled' },
    { email: 'other@example.com' },
    { name: 'Another Name' },
    { concierge: { chatChannelId: 'otherUser' } },
    { biometricLock: false, roles: ['staff'] },
    { biometricLock: 'yes' },
    { 'notifPrefs.offer': 1 },
    { 'notifPrefs.unknown': true },
    { notifPrefs: deleteField() },
  ])('denies %j to every caller', async (fields) => {
    expect(await rules.listAllowedCallers((firestore) => updateDoc(doc(firestore, 'users/owner'), fields))).toEqual([]);
  });
});

describe('collection groups', () => {
  it.each(['flightRequests', 'flights', 'aircraft', 'payments'])('allows %s to staff only', async (name) => {
    expect(await rules.listAllowedCallers((firestore) => getDocs(collectionGroup(firestore, name)))).toEqual(['staff']);
  });
});
