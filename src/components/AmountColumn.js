import { View } from 'react-native';

import AppText from './AppText';

/** A row's trailing amount, with an optional caption under it. */
export default function AmountColumn({ amount, caption, tone, variant = 'label' }) {
  return (
    <View>
      <AppText variant={variant} tone={tone} align="right" isTabular>
        {amount}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" align="right" isTabular>
          {caption}
        </AppText>
      )}
    </View>
  );
}
