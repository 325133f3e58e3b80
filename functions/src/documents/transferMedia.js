import { detectContentType, parseMediaKey } from '@aurelane/domain/media';
import { ALL_ROLES } from '@aurelane/domain/roles';

import { recordAuditEvent } from '../core/audit.js';
import { authorizeCaller } from '../core/authorizeCaller.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference, requireRecord } from '../core/records.js';

async function authenticateRequest(dependencies, request) {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await dependencies.auth.verifyIdToken(idToken).catch(() => null);
  return authorizeCaller(dependencies, token && { uid: token.uid, token }, ALL_ROLES);
}

async function authorizeTransfer(dependencies, caller, key, isUpload) {
  const location = parseMediaKey(key);
  const isStaff = caller.roles.includes('staff');
  const isOwner = location?.userId === caller.userId;
  if (!location || !(isOwner || isStaff)) {
    throw createRefusal('not-found', 'Parameter key names no file of the caller');
  }
  if (isUpload && !(location.isIssued ? isStaff : isOwner)) {
    throw createRefusal('role-required', `User ${caller.userId} cannot write ${key}`);
  }
  if (isStaff) {
    await requireRecord(getUserReference(dependencies.firestore, location.userId));
    await recordAuditEvent(dependencies, caller, isUpload ? 'uploadFile' : 'openFile', {
      userId: location.userId,
      fileId: key,
    });
  }
}

/** Handles `PUT ?key=` and `GET ?key=`. A refusal is JSON with a `reason`, as a callable's details are. */
export async function transferMedia(dependencies, request, response) {
  const { logger, mediaStore } = dependencies;
  const key = String(request.query.key);
  const isUpload = request.method === 'PUT';
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    if (!isUpload && request.method !== 'GET') {
      throw createRefusal('invalid-input', `Method must be GET or PUT, received ${request.method}`);
    }
    await authorizeTransfer(dependencies, await authenticateRequest(dependencies, request), key, isUpload);
    if (isUpload) {
      await mediaStore.put(key, request.rawBody ?? Buffer.alloc(0));
      response.status(204).end();
    } else {
      const bytes = await mediaStore.get(key);
      response.type(detectContentType(bytes)).send(bytes);
    }
  } catch (error) {
    if (!error.details?.reason) {
      logger.error('transferMedia failed', error);
    }
    response.status(error.httpErrorCode?.status ?? 500).json({ reason: error.details?.reason });
  }
}
