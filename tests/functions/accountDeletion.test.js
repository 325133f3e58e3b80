import { createAccount } from '../support/accountBuilders';
import { callAsStaff, completeFlight, createFlight, createRequest } from '../support/bookingBuilders';
import { sendStaffMessage } from '../support/messageBuilders';
import { createPassenger, createScan } from '../support/passengerBuilders';
import {
  dependencies,
  expectRefusal,
  fetchAccountData,
  fetchDocument,
  fetchMatchingRecords,
  fetchUserRecords,
  waitForNotification,
} from '../support/server';

let client;

beforeEach(async () => {
  client = await createAccount({ name: 'Daniel Okafor' });
});

describe('deleteAccount', () => {
  const deleteAccount = () => callAsStaff('deleteAccount', { userId: client.userId });

  it('refuses while a trip is open', async () => {
    await createRequest(client);

    await expectRefusal(deleteAccount(), 'account-has-open-trips');
  });

  describe('after a completed flight', () => {
    beforeEach(async () => {
      await createScan(client, (await createPassenger(client)).id);
      await sendStaffMessage(client, `Dear ${client.name}`);
      await waitForNotification(client, 'message');
      await completeFlight(await createFlight(client));
      await deleteAccount();
    });

    it('leaves no name or email in the account’s records', async () => {
      const records = await Promise.all([fetchAccountData(client), fetchDocument(`threads/${client.userId}`)]);

      expect(JSON.stringify(records)).not.toMatch(new RegExp(`${client.name}|${client.email}|Whitmore`));
    });

    it('keeps the invoice as the only file', async () => {
      const [invoice] = await fetchUserRecords(client, 'documents');

      expect(await fetchMatchingRecords('media', 'userId', client.userId)).toMatchObject([{ key: invoice.fileKey }]);
    });

    it('deletes the ID numbers', async () => {
      expect(await fetchMatchingRecords('passengerSecrets', 'userId', client.userId)).toEqual([]);
    });

    it('deletes the Auth user', async () => {
      await expect(dependencies.auth.getUser(client.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    });

    it('can be repeated', async () => {
      await expect(deleteAccount()).resolves.toBeUndefined();
    });
  });
});
