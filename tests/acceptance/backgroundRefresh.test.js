import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { deleteApp } from 'firebase/app';

import testAccounts from '../../dev/testAccounts.json';
import { scheduleBackgroundRefresh } from '../../src/services/backgroundTask';
import { runBackgroundRefresh } from '../../src/stores/backgroundRefresh';
import { callAs, createQuote } from '../support/bookingBuilders';
import { createCard, createMember } from '../support/cardBuilders';
import { sendStaffMessage } from '../support/messageBuilders';
import { createPhone, createPhoneServices, getLastAction } from '../support/testPhone';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

let member;
let phone;

beforeEach(async () => {
  member = await createMember();
  phone = createPhone();
  const { client, services } = createPhoneServices(phone);
  await services.auth.signInWithPassword(member.email, testAccounts.password);
  await deleteApp(client.app);
});

/** Runs the task as the system does: in a new process that has the stored session and no React tree. */
async function runTask({ isConnected = true } = {}) {
  const { client, services } = createPhoneServices(phone);
  await services.network.setConnected(isConnected);
  scheduleBackgroundRefresh(() => runBackgroundRefresh(services));
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask().finally(() => deleteApp(client.app));
}

const listPresentedTitles = () => phone.push.presentedNotifications.map(({ title }) => title);

describe('the background task', () => {
  it('is registered with an interval in minutes', async () => {
    await runTask();

    expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
  });

  it('sets the badge to the unread count, with notifications denied', async () => {
    phone.push.permission = 'denied';
    await sendStaffMessage(member, 'First');
    await sendStaffMessage(member, 'Second');

    await runTask();

    expect(phone.push.badge).toBe(2);
  });

  it('keeps the last count when the call fails', async () => {
    phone.push.badge = 4;

    expect(await runTask({ isConnected: false })).toBe(BackgroundTaskResult.Failed);
    expect(phone.push.badge).toBe(4);
  });

  it('raises a new notification once, and does not dismiss it on the next run', async () => {
    await createQuote(member);

    await runTask();
    await runTask();

    expect(listPresentedTitles()).toEqual(['New quote']);
  });

  it('does not raise a notification that the relay pushed', async () => {
    await callAs(member, 'registerPushToken', await phone.push.register());
    await createQuote(member);

    await runTask();

    expect(listPresentedTitles()).toEqual([]);
  });

  it('updates the widget', async () => {
    await createCard(member, { hours: 25 });

    await runTask();

    expect(getLastAction(phone, 'updateWidget')[0].snapshot).toMatchObject({ status: 'active', balanceLabel: '25' });
  });
});
