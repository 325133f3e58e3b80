import { MAX_PAX_COUNT } from '@aurelane/domain/limits';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import Stepper from '../../components/Stepper';
import { layout } from '../../styles/tokens';

export default function PassengersCard({ values, errorMessage, onChangeField }) {
  return (
    <Card>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="label">Passengers</AppText>
        <Stepper
          value={values.paxCount}
          min={1}
          max={MAX_PAX_COUNT}
          decreaseLabel="Fewer passengers"
          increaseLabel="More passengers"
          onChange={(paxCount) => onChangeField('paxCount', paxCount)}
        />
      </View>
      <FieldError message={errorMessage} />
    </Card>
  );
}
