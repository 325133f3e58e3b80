import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

/** Builds the first argument of every handler from an entry point's `settings` and adapters. */
export function createDependencies(settingsAndAdapters) {
  const app = initializeApp();
  return { auth: getAuth(app), firestore: getFirestore(app), getCurrentTime: Date.now, logger, ...settingsAndAdapters };
}
