import { waitFor } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { buildLegInput } from '../support/bookingBuilders';
import { createCard, createMember } from '../support/cardBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchSignedIn } from '../support/renderApp';
import { fetchUserRecords } from '../support/server';
import {
  enterAspenRequest,
  expectNoText,
  expectText,
  fillField,
  openScanner,
  openTab,
  pressButton,
  takePhoto,
} from '../support/userActions';

let responseCount;

/** Launches with a service whose first matching call reaches the server, and then loses its response. */
function launchWithLostResponse(account, serviceName, methodName, functionName) {
  responseCount = 0;
  function prepareServices(services) {
    const callService = services[serviceName][methodName];
    services[serviceName][methodName] = async (...callArguments) => {
      const result = await callService(...callArguments);
      if (functionName && callArguments[0] !== functionName) {
        return result;
      }
      responseCount += 1;
      if (responseCount === 1) {
        throw new Error('Connection reset');
      }
      return result;
    };
  }
  return launchSignedIn(account, { prepareServices });
}

async function expectRetryToFinish() {
  await waitFor(() => expect(responseCount).toBe(2));
  await expectNoText(/^Reconnecting/);
}

describe('a connection that drops after the server has acted', () => {
  it('leaves one flight request', async () => {
    const client = await createAccount();
    await launchWithLostResponse(client, 'functions', 'callFunction', 'submitFlightRequest');
    await enterAspenRequest(buildLegInput('KTEB', 'KASE', 7).departLocalTime);

    await pressButton('Request quotes');
    await expectRetryToFinish();

    expect(await fetchUserRecords(client, 'flightRequests')).toHaveLength(1);
  });

  it('leaves one message, shown as sent', async () => {
    const client = await createAccount();
    await launchWithLostResponse(client, 'database', 'createRecord');
    await openTab('Messages');
    await expectText(/Write to us below/);
    await fillField('Message', 'Hello');

    await pressButton('Send');
    await expectRetryToFinish();

    await expectNoText(/couldn’t be sent/);
    expect(await fetchUserRecords(client, 'messages')).toHaveLength(1);
  });

  it('leaves one scan', async () => {
    const client = await createAccount();
    await createPassenger(client);
    await launchWithLostResponse(client, 'media', 'put');
    await openScanner();
    await takePhoto('Page 1');

    await pressButton('Done');
    await expectRetryToFinish();

    expect(await fetchUserRecords(client, 'documents')).toHaveLength(1);
  });

  it('leaves one payment, and shows its receipt', async () => {
    const member = await createMember();
    await createCard(member, { status: 'pending_payment' });
    await launchWithLostResponse(member, 'functions', 'callFunction', 'payForCard');
    await pressButton(/Complete your payment/);

    await pressButton(/^Pay \$/);

    await expectText('Your card is active');
    expect(await fetchUserRecords(member, 'payments')).toMatchObject([{ status: 'paid' }]);
  });
});
