import { StyleSheet, View } from 'react-native';

import Composer from './Composer';
import MessageList from './MessageList';
import { useUnreadMessages } from './useUnreadMessages';
import BrandMark from '../../components/BrandMark';
import IconButton from '../../components/IconButton';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import { colors, layout, radii, sizes } from '../../styles/tokens';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';
import { useReadReceipts } from '../common/useReadReceipts';

export default function MessagesScreen() {
  const { concierge, callConcierge } = useConcierge();
  useReadReceipts('messages', useUnreadMessages().unreadIds);

  return (
    <Screen
      title="Operations"
      titleVariant="heading"
      subtitle={`${concierge.displayName} and team`}
      leading={
        <View style={styles.mark}>
          <BrandMark size={26} />
        </View>
      }
      trailing={<IconButton icon="call" label="Call your concierge" onPress={callConcierge} />}
      isScrollable={false}
    >
      <KeyboardSafeView>
        <MessageList />
        <Composer />
      </KeyboardSafeView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: {
    ...layout.centered,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceControl,
  },
});
