import { formatAmount } from '@aurelane/domain/money';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ValueRow from '../../components/ValueRow';
import { layout } from '../../styles/tokens';

export default function PriceCard({ card: { planName, price }, chip }) {
  return (
    <Card>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="heading">{planName}</AppText>
        {chip}
      </View>
      <Divider bold />
      {price.lines.map(({ description, amountCents }) => (
        <ValueRow key={description} label={description} value={formatAmount(amountCents, price.currency)} />
      ))}
      <Divider bold />
      <ValueRow label="Total" value={formatAmount(price.totalCents, price.currency)} variant="title" />
    </Card>
  );
}
