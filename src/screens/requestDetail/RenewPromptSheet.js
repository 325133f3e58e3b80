import { formatHours } from '@aurelane/domain/hours';
import { formatCount } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import ValueRow from '../../components/ValueRow';
import { useConcierge } from '../common/useConcierge';

export function describeShortfall({ reason, missingHours }) {
  return reason === 'card-expires-before-trip'
    ? 'Your card expires before this trip'
    : `You need ${formatCount(missingHours, 'more hour')}`;
}

export default function RenewPromptSheet({ quote, shortfall, onClose }) {
  const navigation = useNavigation();
  const { messageConcierge } = useConcierge();
  const { isAwaitingTransfer } = shortfall;

  function openPurchase() {
    onClose();
    navigation.navigate('CardPurchase');
  }

  function openMessages() {
    onClose();
    messageConcierge();
  }

  return (
    <Sheet
      title={describeShortfall(shortfall)}
      message={
        isAwaitingTransfer
          ? 'Your new card is waiting for your bank transfer. You can accept as soon as it arrives.'
          : 'Renew your card and we will bring you straight back to this quote.'
      }
      onClose={onClose}
    >
      <Card>
        <ValueRow label="This trip" value={formatHours(quote.cardHours)} />
        <Divider bold />
        <ValueRow label="Available on your card" value={formatHours(shortfall.availableHours)} tone="accent" />
      </Card>
      <Button label={isAwaitingTransfer ? 'See transfer details' : 'Renew'} onPress={openPurchase} />
      <Button label="Message your concierge" variant="neutral" onPress={openMessages} />
    </Sheet>
  );
}
