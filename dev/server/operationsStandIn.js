// Plays the operations team during development. It answers through the staff functions, as the console does.
import { setTimeout as sleep } from 'node:timers/promises';

import { isStaffMessage } from '@aurelane/domain/message';
import { decodeSnapshot } from '@aurelane/domain/storedRecord';

import { createCallableClient } from './callableClient.js';
import { getDevDependencies } from './devDependencies.js';
import { TEST_ACCOUNTS } from './environment.js';
import { buildConfirmationInput, buildQuoteInputs } from './sampleOffers.js';

const RESPONSE_DELAY_MS = 3000;
const TRANSFER_DELAY_MS = 12_000;

async function answerRequest(callFunction, request) {
  if (request.status === 'accepted') {
    await callFunction('confirmFlight', await buildConfirmationInput(request));
    return;
  }
  for (const quoteInput of await buildQuoteInputs(request, Date.now())) {
    await callFunction('issueQuote', quoteInput);
  }
}

async function answerMessage(callFunction, { id, channelId: userId }) {
  await callFunction('markClientMessagesRead', { userId });
  await callFunction('sendStaffMessage', {
    userId,
    messageId: `reply-${id}`,
    body: 'Thank you. I’m on it, and will come back to you shortly.',
  });
}

async function settleTransfer(callFunction, { id, userId }) {
  await sleep(TRANSFER_DELAY_MS);
  await callFunction('recordPayment', { userId, paymentId: id, status: 'paid' });
}

const RESPONDERS = [
  {
    collectionName: 'messages',
    isWaiting: (message) => !isStaffMessage(message) && message.readAt === null,
    respond: answerMessage,
  },
  {
    collectionName: 'payments',
    isWaiting: (payment) => payment.status === 'pending' && payment.instructions.length > 0,
    respond: settleTransfer,
  },
  {
    collectionName: 'flightRequests',
    isWaiting: (request) => request.staffActionRequestedAt !== null,
    respond: answerRequest,
  },
];

/** Starts answering the records that change from now on, and returns the function that stops. */
export async function startOperationsStandIn() {
  const callFunction = await createCallableClient(TEST_ACCOUNTS.accounts.staff);
  const startTime = Date.now();

  const unsubscribers = RESPONDERS.map(({ collectionName, isWaiting, respond }) =>
    getDevDependencies()
      .firestore.collectionGroup(collectionName)
      .onSnapshot(async (snapshot) => {
        const changes = snapshot
          .docChanges()
          .filter(({ type, doc }) => type !== 'removed' && doc.updateTime.toMillis() > startTime);
        for (const record of changes.map(({ doc }) => decodeSnapshot(doc)).filter(isWaiting)) {
          await sleep(RESPONSE_DELAY_MS);
          await respond(callFunction, record).catch((error) => console.warn(`Operations stand-in: ${error.message}`));
        }
      }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
