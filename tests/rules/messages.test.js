import { randomUUID } from 'node:crypto';

import { buildClientMessage } from '@aurelane/domain/message';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createRulesEnvironment, expectDenied } from '../support/rulesEnvironment';

const ATTACHMENT = { name: 'Menu.pdf', contentType: 'application/pdf', byteCount: 100 };
const REFERENCE = { type: 'cardUsage', recordId: 'flight:id', title: 'TEB → ASE', subtitle: 'Jan 15' };
let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});

afterAll(() => rules.cleanUp());

function createMessage(firestore, { channelId = 'owner', draft, overrides } = {}) {
  const messageId = randomUUID();
  const message = buildClientMessage(channelId, { messageId, body: 'Hello', ...draft });
  return setDoc(doc(firestore, `users/${channelId}/messages/${messageId}`), {
    ...message,
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

async function seedRecord(collectionName, fields) {
  const path = `users/owner/${collectionName}/${randomUUID()}`;
  await rules.seedDocument(path, { body: 'Hello', readAt: null, ...fields });
  return path;
}

describe('creating a message', () => {
  it('is allowed to the channel’s user only', async () => {
    expect(
      await rules.listAllowedCallers((firestore, name) => createMessage(firestore, { overrides: { authorId: name } })),
    ).toEqual(['owner']);
  });

  it.each(['disabled', 'selfRegistered'])('is denied to a %s user in their own channel', async (name) => {
    await expectDenied(createMessage(rules.clients[name], { channelId: name }));
  });

  it.each([
    ['an attachment alone', { body: '', attachment: ATTACHMENT }],
    ['a reference', { reference: REFERENCE }],
    ['4,000 characters', { body: 'é'.repeat(4000) }],
  ])('allows %s', async (_, draft) => {
    await expect(createMessage(rules.clients.owner, { draft })).resolves.toBeUndefined();
  });

  it.each([
    ['a staff authorId', { authorId: 'staff' }],
    ['the staff authorRole', { authorRole: 'staff' }],
    ['an authorName', { authorName: 'Marcus Hale' }],
    ['another channelId', { channelId: 'otherUser' }],
    ['a chosen sentAt', { sentAt: new Date(0) }],
    ['a readAt', { readAt: serverTimestamp() }],
    ['no content', { body: '' }],
    ['4,001 characters', { body: 'x'.repeat(4001) }],
    ['another user’s file', { attachment: ATTACHMENT, attachmentKey: 'users/otherUser/uploads/file' }],
    ['a reference that is a path', { reference: { ...REFERENCE, recordId: '../other' } }],
  ])('denies %s', async (_, overrides) => {
    await expectDenied(createMessage(rules.clients.owner, { overrides }));
  });
});

describe.each([
  ['messages', { authorRole: 'staff' }],
  ['notifications', {}],
])('a read receipt in %s', (collectionName, fields) => {
  const setReadAt = (firestore, path, otherFields) =>
    updateDoc(doc(firestore, path), { readAt: serverTimestamp(), ...otherFields });

  it('is allowed to the account’s user only', async () => {
    expect(
      await rules.listAllowedCallers(async (firestore) =>
        setReadAt(firestore, await seedRecord(collectionName, fields)),
      ),
    ).toEqual(['owner']);
  });

  it('is set only once', async () => {
    await expectDenied(
      setReadAt(rules.clients.owner, await seedRecord(collectionName, { ...fields, readAt: new Date() })),
    );
  });

  it('cannot change the body', async () => {
    await expectDenied(setReadAt(rules.clients.owner, await seedRecord(collectionName, fields), { body: 'Edited' }));
  });
});

describe('a client’s sent message', () => {
  it.each([{ body: 'Edited' }, { readAt: serverTimestamp() }])('cannot take the update %#', async (fields) => {
    await expectDenied(
      updateDoc(doc(rules.clients.owner, await seedRecord('messages', { authorRole: 'client' })), fields),
    );
  });
});
