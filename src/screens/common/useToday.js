import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import { getLocalDate } from '@aurelane/domain/localTime';

import { useCurrentTime } from './useCurrentTime';

/** Returns the date on this phone. */
export function useToday() {
  return getLocalDate(convertInstantToDeviceTime(useCurrentTime()));
}
