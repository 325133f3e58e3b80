import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createMediaStore } from './adapters/mediaStore.js';

/** Builds the first argument of every handler from an entry point's `settings` and adapters. */
export function createDependencies(settingsAndAdapters) {
  const app = initializeApp();
  const firestore = getFirestore(app);
  const mediaStore = createMediaStore(firestore, settingsAndAdapters.settings);
  return { auth: getAuth(app), firestore, mediaStore, getCurrentTime: Date.now, logger, ...settingsAndAdapters };
}
