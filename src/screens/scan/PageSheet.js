import { Image, StyleSheet, View } from 'react-native';

import { getPrimaryDefect } from './scanDefects';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import { layout } from '../../styles/tokens';

export default function PageSheet({ scan: { pages, movePage, removePage, startRetake }, pageIndex, onClose }) {
  const page = pages[pageIndex];

  function retakePage() {
    startRetake(pageIndex);
    onClose();
  }

  return (
    <Sheet
      title={`Page ${pageIndex + 1} of ${pages.length}`}
      message={getPrimaryDefect(page.defects)?.advice ?? 'This page passed every check. The arrows change its order.'}
      onClose={onClose}
    >
      <View style={layout.row}>
        <IconButton
          icon="arrow-back"
          label="Move earlier"
          isDisabled={pageIndex === 0}
          onPress={() => movePage(pageIndex, -1)}
        />
        <Image
          aria-label="Scanned page"
          source={{ uri: page.previewUri }}
          resizeMode="contain"
          style={styles.preview}
        />
        <IconButton
          icon="arrow-forward"
          label="Move later"
          isDisabled={pageIndex === pages.length - 1}
          onPress={() => movePage(pageIndex, 1)}
        />
      </View>
      <Button label="Retake page" onPress={retakePage} />
      <Button label="Remove page" variant="danger" onPress={() => removePage(pageIndex)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1, aspectRatio: 3 / 4 },
});
