import { View } from 'react-native';

import ChoiceChip from './ChoiceChip';
import { layout } from '../styles/tokens';

/** One choice among the keys of `labelsByValue`. */
export default function ChoiceGroup({ label, labelsByValue, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={layout.chipRow}>
      {Object.entries(labelsByValue).map(([optionValue, optionLabel]) => (
        <ChoiceChip
          key={optionValue}
          role="radio"
          label={optionLabel}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}
