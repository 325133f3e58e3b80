import { formatFullDate } from '@aurelane/domain/dateFormat';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { colors, layout, radii, sizes } from '../styles/tokens';

function CalendarDay({
  localDate,
  dayNumber,
  isToday,
  tone = 'default',
  backgroundColor,
  pattern,
  description,
  isSelected,
  isDisabled,
  onSelect,
}) {
  return (
    <Touchable
      aria-label={[formatFullDate(localDate), description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(localDate)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      <View style={[styles.face, { backgroundColor }, isToday && styles.today]}>
        {pattern}
        <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4} style={styles.number}>
          {dayNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memo(CalendarDay);

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', height: sizes.touchTarget, paddingHorizontal: 2, paddingVertical: 5 },
  face: { ...layout.centered, flex: 1, borderRadius: radii.tile, overflow: 'hidden' },
  number: { fontSize: 14 },
  today: { borderWidth: 1, borderColor: colors.text },
  disabled: { opacity: 0.3 },
});
