import { formatShortDate } from '@aurelane/domain/dateFormat';

import HatchFill from '../../components/HatchFill';
import { colors, getToneTint } from '../../styles/tokens';

/** How each kind of calendar event is named and drawn. `status` describes the aircraft while the event is under way. */
export const EVENT_KINDS = {
  owner: {
    label: 'Your trip',
    icon: 'airplane',
    status: { label: 'On your trip', tone: 'accent' },
    day: { tone: 'onAccent', backgroundColor: colors.accent },
  },
  block: {
    label: 'Blocked',
    icon: 'lock-closed-outline',
    status: { label: 'Held for you', tone: 'accent' },
    day: {
      tone: 'accent',
      backgroundColor: getToneTint('accent'),
      pattern: <HatchFill color={getToneTint('accent')} />,
    },
  },
  charter: {
    label: 'Charter',
    icon: 'briefcase-outline',
    status: { label: 'On charter', tone: 'info' },
    day: { tone: 'default', backgroundColor: colors.charter },
  },
  maintenance: {
    label: 'Maintenance',
    icon: 'construct-outline',
    status: { label: 'In maintenance' },
    day: { backgroundColor: colors.surfaceControl, pattern: <HatchFill color={colors.outline} /> },
  },
};

export function formatEventDates({ startDate, endDate }) {
  return startDate === endDate
    ? formatShortDate(startDate)
    : `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}
