import { getQuoteStatus } from '@aurelane/domain/quote';
import { StyleSheet, View } from 'react-native';

import CardCoverageNote from './CardCoverageNote';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import { useIsOnline } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import { layout, sizes } from '../../styles/tokens';
import { useAction } from '../common/useAction';

export default function QuoteActions({ quote, currentTime, onAccept, onDecline }) {
  const { functions } = useServices();
  const isOnline = useIsOnline();
  const isOffered = getQuoteStatus(quote, currentTime) === 'offered';
  const hasAskedAgain = quote.renewalRequestedAt !== null;
  const renewal = useAction(() => functions.callFunction('requestQuoteRenewal', { quoteId: quote.id }));

  return (
    <>
      {isOffered && <CardCoverageNote quote={quote} currentTime={currentTime} />}
      <View style={layout.columns}>
        {isOffered ? (
          <Button
            label="Decline"
            aria-label={`Decline ${quote.aircraftType}`}
            variant="neutral"
            isDisabled={!isOnline}
            onPress={onDecline}
            style={styles.button}
          />
        ) : (
          <Button
            label={hasAskedAgain ? 'Asked again' : 'Ask again'}
            variant="outline"
            isDisabled={!isOnline || hasAskedAgain}
            isPending={renewal.isPending}
            onPress={renewal.runAction}
            style={styles.button}
          />
        )}
        <Button
          label="Accept"
          aria-label={`Accept ${quote.aircraftType}`}
          isDisabled={!isOnline || !isOffered}
          onPress={onAccept}
          style={[styles.button, styles.accept]}
        />
      </View>
      {!isOnline && <AppText variant="caption">Reconnect to answer this quote.</AppText>}
      <FieldError message={renewal.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: sizes.touchTarget },
  accept: { flexGrow: 1 },
});
