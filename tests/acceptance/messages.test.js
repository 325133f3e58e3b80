import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { createAccount } from '../support/accountBuilders';
import { callAsStaff, createFlight } from '../support/bookingBuilders';
import { sendStaffMessage } from '../support/messageBuilders';
import {
  launchApp,
  launchSignedIn,
  launchWithLock,
  leaveAndReturn,
  setAppStatus,
  setConnected,
} from '../support/renderApp';
import { createSamplePdf } from '../support/sampleFiles';
import { fetchUserRecords, writeDocument } from '../support/server';
import { getLastAction } from '../support/testPhone';
import { expectRecords, expectText, fillField, openTab, pressButton } from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

async function openThread(launch = launchSignedIn) {
  const app = await launch(client);
  await openTab('Messages');
  await expectText(/Write to us below/);
  return app;
}

describe('the thread', () => {
  it('carries a two-way conversation with sent and read states', async () => {
    await openThread();

    await fillField('Message', 'Could we bring our dog?');
    await pressButton('Send');
    await expectText(/ · Sent$/);
    await callAsStaff('markClientMessagesRead', { userId: client.userId });
    await sendStaffMessage(client, 'Of course.');

    await expectText(/ · Read$/);
    await expectText('Of course.');
    await expectText(/^Marcus · /);
  });

  it('offers notifications while a message waits for its reply', async () => {
    await openThread();

    await fillField('Message', 'Hello');
    await pressButton('Send');

    await expectText('Turn on notifications');
  });

  it('queues a message with its attachment offline', async () => {
    const { services } = await openThread();
    await setConnected(false);
    services.picker.pickFile.mockResolvedValue({ name: 'Guests.pdf', bytes: await createSamplePdf('Guests') });
    await pressButton('Attach a photo or file');
    await pressButton('File');
    await pressButton('Send');
    await expectText('Waiting to send');

    await setConnected(true);
    await expectText(/ · Sent$/);
    await pressButton('Guests.pdf');

    await expectText(/^Page 1 of 1/);
  });

  it('refuses a file that is not a PDF or image', async () => {
    const { services } = await openThread();
    services.picker.pickFile.mockResolvedValue({ name: 'Guests.pdf', bytes: Buffer.from('plain text') });

    await pressButton('Attach a photo or file');
    await pressButton('File');

    await expectText('Only PDFs and photos can be sent.');
  });

  it('names the length limit and keeps the text', async () => {
    await openThread();

    await fillField('Message', 'x'.repeat(4001));

    await expectText('Use at most 4,000 characters.');
    expect(screen.getByLabelText('Message').props.value).toHaveLength(4001);
  });

  it('marks a refused message, and sends it after an edit', async () => {
    const refuseFirstWrite = ({ database }) =>
      jest.spyOn(database, 'createRecord').mockRejectedValueOnce({ reason: 'write-denied' });
    await openThread((account) => launchSignedIn(account, { prepareServices: refuseFirstWrite }));
    await fillField('Message', 'Breakfast for two');
    await pressButton('Send');
    await pressButton(/^Not sent/);
    await pressButton('Edit');

    fireEvent.changeText(await screen.findByDisplayValue('Breakfast for two'), 'Breakfast for three');
    await pressButton('Send');

    await expectRecords(client, 'messages', [{ body: 'Breakfast for three' }]);
  });

  it('loads older messages at the end of the list', async () => {
    for (let index = 0; index < 31; index += 1) {
      await sendStaffMessage(client, `Message ${index}`);
    }
    await launchSignedIn(client);
    await openTab('Messages');
    await screen.findByLabelText('Loading more');
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(31));
  });

  it('keeps a draft through a restart', async () => {
    const { phone } = await openThread();
    await fillField('Message', 'Breakfast for');

    await launchApp({ phone });
    await openTab('Messages');

    expect(await screen.findByDisplayValue('Breakfast for')).toBeOnTheScreen();
  });

  it('dials a phone number in a message', async () => {
    const { phone } = await openThread();
    await sendStaffMessage(client, 'Your driver is on +1 212 555 0188.');

    fireEvent.press(await screen.findByRole('link'));

    expect(getLastAction(phone, 'openUrl')).toBe('tel:+12125550188');
  });

  it('carries a tappable card for the record that is asked about', async () => {
    await createFlight(client);
    await launchSignedIn(client);
    await pressButton(/Next flight · /);
    await pressButton('Ask about this');
    await expectText(/Write to us below/);
    await pressButton('Send');
    await expectText(/ · Sent$/);

    await pressButton('TEB → ASE');

    await expectText('Day of travel');
  });
});

describe('unread messages', () => {
  it('clear the badge when Messages is opened (check 9)', async () => {
    await sendStaffMessage(client, 'First');
    await sendStaffMessage(client, 'Second');
    const { phone } = await launchSignedIn(client);
    await screen.findByLabelText('Messages tab, 2 unread');
    await waitFor(() => expect(phone.push.badge).toBe(2));

    await openTab('Messages');

    await screen.findByLabelText('Messages tab');
    await waitFor(() => expect(phone.push.badge).toBe(0));
    await expectRecords(client, 'messages', [{ readAt: expect.any(Number) }, { readAt: expect.any(Number) }]);
  });

  it.each([
    ['in the background', () => setAppStatus('background')],
    ['under the lock', () => leaveAndReturn()],
    ['on another tab', () => openTab('Home')],
  ])('stay unread while the thread is %s', async (_, hideThread) => {
    const { phone } = await openThread(launchWithLock);
    phone.biometrics.outcomes = ['cancelled'];
    await hideThread();

    await sendStaffMessage(client, 'First');
    await screen.findByText('First', { includeHiddenElements: true });
    await sendStaffMessage(client, 'Second');

    await screen.findByLabelText('Messages tab, 2 unread', { includeHiddenElements: true });
    expect(await fetchUserRecords(client, 'messages')).toMatchObject([{ readAt: null }, { readAt: null }]);
  });

  it('are shown offline in a thread that has never loaded', async () => {
    await sendStaffMessage(client, 'Your departure moved to 8:00.');
    await launchSignedIn(client);
    await screen.findByLabelText('Messages tab, 1 unread');
    await setConnected(false);

    await openTab('Messages');

    await expectText('Your departure moved to 8:00.');
  });

  it('clear when they are read on another phone', async () => {
    const { messageId } = await sendStaffMessage(client, 'Hello');
    await launchSignedIn(client);
    await screen.findByLabelText('Messages tab, 1 unread');

    await writeDocument(`users/${client.userId}/messages/${messageId}`, { readAt: Date.now() });

    expect(await screen.findByLabelText('Messages tab')).toBeOnTheScreen();
  });
});
