import { OPERATOR_NAME } from '@aurelane/domain/brand';

function describeCard({ status, balanceLabel, totalLabel, availableFraction, reservedFraction }) {
  if (status === 'noCard') {
    return {
      title: 'No active card',
      caption: 'Your concierge can arrange one',
      spokenLabel: 'No active Jet Card. Your concierge can arrange one.',
    };
  }
  const reservedSentence = reservedFraction > 0 ? ' Includes reserved hours.' : '';
  return {
    title: balanceLabel,
    caption: `of ${totalLabel} remaining`,
    spokenLabel: `Jet Card: ${balanceLabel} of ${totalLabel.replace(/h$/, 'hours')} remaining.${reservedSentence}`,
    availableFraction,
    reservedFraction,
  };
}

/**
 * Returns the content that both platforms draw for `snapshot`. No value is null or undefined: iOS stores the content
 * in a property list, which cannot hold them.
 */
export function describeSnapshot(snapshot) {
  const { status, nextFlightLabel } = snapshot;
  if (status === 'signedOut') {
    return {
      status,
      title: OPERATOR_NAME,
      caption: 'Sign in to see your Jet Card hours',
      spokenLabel: `Sign in to ${OPERATOR_NAME} to see your Jet Card hours.`,
    };
  }
  const flightLabel = nextFlightLabel || 'None scheduled';
  return {
    status,
    ...describeCard(snapshot),
    flightLabel,
    spokenFlightLabel: `Next flight: ${flightLabel.replace(' ·', ',')}.`,
  };
}
