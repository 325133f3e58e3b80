import { getDepartureInstant, isDepartureTooSoon } from '@aurelane/domain/flightRequest';
import { getGivenName } from '@aurelane/domain/text';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useConcierge } from '../common/useConcierge';
import { useCurrentTime } from '../common/useCurrentTime';

export default function ShortNoticeHelp({ firstLeg }) {
  const { concierge, callConcierge } = useConcierge();
  const currentTime = useCurrentTime();
  const departAt = getDepartureInstant(firstLeg);
  if (departAt === null || !isDepartureTooSoon(departAt, currentTime)) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      title="Leaving within 2 hours?"
      message="Short-notice flights are arranged by phone. What you entered stays here."
    >
      <Button
        label={`Call ${getGivenName(concierge.displayName)}`}
        icon="call"
        variant="outline"
        onPress={callConcierge}
      />
    </Notice>
  );
}
