import { use } from 'react';

import Notice from '../components/Notice';
import { StaffContext } from '../data/contexts';
import { useRecord } from '../data/useRecords';

/** A listener falls back to its cache when the connection drops, and a stale queue must not look live. */
export default function ConnectionNotice() {
  const { isFromCache } = useRecord(`users/${use(StaffContext).id}`);
  return isFromCache && <Notice tone="accent">Reconnecting. What you see may be out of date.</Notice>;
}
