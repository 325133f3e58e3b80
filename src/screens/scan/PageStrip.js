import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import PageSheet from './PageSheet';
import { getPrimaryDefect } from './scanDefects';
import AppText from '../../components/AppText';
import ChipScroller from '../../components/ChipScroller';
import TextButton from '../../components/TextButton';
import Touchable from '../../components/Touchable';
import { colors, layout, radii, spacing } from '../../styles/tokens';

function Thumbnail({ page, pageNumber, isRetaking, onPress }) {
  const defect = getPrimaryDefect(page.defects);
  const label = defect ? `${pageNumber}, ${defect.failLabel}` : String(pageNumber);
  return (
    <Touchable
      aria-label={`Page ${label}`}
      onPress={onPress}
      style={[styles.thumbnail, defect && styles.failed, isRetaking && styles.retaking]}
    >
      <Image source={{ uri: page.previewUri }} style={StyleSheet.absoluteFill} />
      <AppText
        variant="chip"
        tone={defect ? 'danger' : 'default'}
        align="center"
        allowFontScaling={false}
        style={styles.label}
      >
        {defect?.failLabel ?? pageNumber}
      </AppText>
    </Touchable>
  );
}

function PageAdvice({ scan: { pages, failedIndex, retakeIndex, startRetake, cancelRetake } }) {
  if (retakeIndex !== -1) {
    return (
      <View style={layout.spreadRow}>
        <AppText variant="caption" style={layout.fill}>{`The next photo replaces page ${retakeIndex + 1}.`}</AppText>
        <TextButton label="Cancel" onPress={cancelRetake} />
      </View>
    );
  }
  return (
    failedIndex !== -1 && (
      <View style={layout.spreadRow}>
        <AppText role="alert" variant="caption" tone="danger" style={layout.fill}>
          {`Page ${failedIndex + 1}: ${getPrimaryDefect(pages[failedIndex].defects).advice}`}
        </AppText>
        <TextButton label="Retake" onPress={() => startRetake(failedIndex)} />
      </View>
    )
  );
}

export default function PageStrip({ scan }) {
  const [openPageId, setOpenPageId] = useState(null);
  const openPageIndex = scan.pages.findIndex(({ id }) => id === openPageId);
  return (
    <>
      <ChipScroller>
        {scan.pages.map((page, pageIndex) => (
          <Thumbnail
            key={page.id}
            page={page}
            pageNumber={pageIndex + 1}
            isRetaking={pageIndex === scan.retakeIndex}
            onPress={() => setOpenPageId(page.id)}
          />
        ))}
        <View style={styles.caption}>
          <AppText variant="caption">
            {scan.pages.length > 0 ? 'Tap a page to change it' : 'Lay the ID flat on a contrasting surface.'}
          </AppText>
        </View>
      </ChipScroller>
      <PageAdvice scan={scan} />
      {openPageIndex !== -1 && <PageSheet scan={scan} pageIndex={openPageIndex} onClose={() => setOpenPageId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    justifyContent: 'flex-end',
    width: 52,
    height: 60,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  failed: { borderColor: colors.danger },
  retaking: { borderColor: colors.accentBright },
  label: { fontSize: 11, backgroundColor: colors.scrim },
  caption: { justifyContent: 'center', minHeight: 60, paddingLeft: spacing.xxs },
});
