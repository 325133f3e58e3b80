import { Switch } from 'react-native-paper';

import ListRow from './ListRow';
import { colors } from '../styles/tokens';

const TRACK_COLORS = { false: colors.outline, true: colors.accent };

/** The whole row toggles, because the switch alone is under 44 points high. */
export default function SwitchRow({ isOn, isDisabled = false, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      accessible={false}
      role="none"
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      trailing={
        <Switch
          aria-label={rowProps.title}
          aria-disabled={isDisabled}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          color={colors.text}
          thumbColor={colors.text}
          trackColor={TRACK_COLORS}
        />
      }
    />
  );
}
