import { getFileRefusalReason } from '@aurelane/domain/media';

import { createReasonError } from './reasonError';

export function assertStorableFile(bytes) {
  const reason = getFileRefusalReason(bytes);
  if (reason) {
    throw createReasonError(reason, `A file of ${bytes.length} bytes was refused: ${reason}`);
  }
}
