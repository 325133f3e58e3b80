import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import { useServices } from '../../context/ServicesContext';
import { splitTextLinks } from '../../utils/textLinks';
import { useToastAction } from '../common/useAction';

const NO_BREAK_SPACE = '\u00A0';

export default function LinkedText({ text, tone }) {
  const { linking } = useServices();
  const openUrl = useToastAction(linking.openUrl).runAction;
  return (
    <AppText tone={tone} selectable>
      {splitTextLinks(text).map((segment, index) =>
        segment.url ? (
          <AppText key={index} role="link" tone={tone} onPress={() => openUrl(segment.url)} style={styles.link}>
            {segment.text.replaceAll(' ', NO_BREAK_SPACE)}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
