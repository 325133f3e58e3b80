import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { useAnnouncement } from './useAnnouncement';
import { getToneTint, layout, radii, spacing } from '../styles/tokens';

const TONE_ICONS = {
  accent: 'time',
  danger: 'alert-circle',
  info: 'information-circle',
  subdued: 'information-circle',
  success: 'checkmark-circle',
};

/** A tinted panel that explains a state or an error. `children` are its actions. */
export default function Notice({ tone = 'info', icon = TONE_ICONS[tone], title, message, children }) {
  // The title is preferred, because a message can quote account data and may appear while the app is locked.
  useAnnouncement(tone === 'danger' && (title ?? message));
  const tint = getToneTint(tone);
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: tint }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={layout.columns}>
        <Icon name={icon} tone={tone} size={22} />
        <View style={styles.text}>
          {Boolean(title) && <AppText variant="label">{title}</AppText>}
          {Boolean(message) && <AppText style={styles.message}>{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  text: { ...layout.tightStack, flex: 1, justifyContent: 'center' },
  message: { fontSize: 14, lineHeight: 20, opacity: 0.85 },
});
