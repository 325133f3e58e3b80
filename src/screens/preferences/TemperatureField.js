import { CABIN_TEMPERATURE_RANGES, convertTemperature, formatTemperature } from '@aurelane/domain/preferenceSheet';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceGroup from '../../components/ChoiceGroup';
import Stepper from '../../components/Stepper';
import { layout } from '../../styles/tokens';

const UNIT_LABELS = { C: '°C', F: '°F' };

export default function TemperatureField({ control }) {
  const { value: temperature, onChange } = useController({ control, name: 'cabinTemperature' }).field;
  return (
    <Card>
      <View style={layout.spreadRow}>
        <AppText variant="label" style={layout.shrink}>
          Cabin temperature
        </AppText>
        <ChoiceGroup
          label="Temperature unit"
          labelsByValue={UNIT_LABELS}
          onChange={(unit) => onChange(convertTemperature(temperature, unit))}
          value={temperature.unit}
        />
      </View>
      <View style={layout.centered}>
        <Stepper
          {...CABIN_TEMPERATURE_RANGES[temperature.unit]}
          value={temperature.value}
          displayValue={formatTemperature(temperature)}
          decreaseLabel="Cooler"
          increaseLabel="Warmer"
          onChange={(value) => onChange({ ...temperature, value })}
        />
      </View>
    </Card>
  );
}
