// Plays the operations team during development. It answers through the staff functions, as the console does.
import { setTimeout as sleep } from 'node:timers/promises';

import { decodeSnapshot } from '@aurelane/domain/storedRecord';

import { createCallableClient } from './callableClient.js';
import { getDevDependencies } from './devDependencies.js';
import { TEST_ACCOUNTS } from './environment.js';
import { buildConfirmationInput, buildQuoteInputs } from './sampleOffers.js';

const RESPONSE_DELAY_MS = 3000;

async function answerRequest(callFunction, request) {
  if (request.status === 'accepted') {
    await callFunction('confirmFlight', await buildConfirmationInput(request));
    return;
  }
  for (const quoteInput of await buildQuoteInputs(request, Date.now())) {
    await callFunction('issueQuote', quoteInput);
  }
}

const RESPONDERS = [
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
