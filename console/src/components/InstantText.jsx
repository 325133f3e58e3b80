import { formatPastInstant } from '@aurelane/domain/dateFormat';
import { upperFirst } from '@mantine/hooks';

import { useCurrentTime } from '../hooks/useCurrentTime';

/** Shows an event's time in the staff member's own zone. Flight times use the airport's instead. */
export default function InstantText({ prefix, instant }) {
  const text = formatPastInstant(instant, useCurrentTime());
  return prefix ? `${prefix} ${text}` : upperFirst(text);
}
