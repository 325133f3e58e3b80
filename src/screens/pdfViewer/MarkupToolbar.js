import { StyleSheet, View } from 'react-native';

import { TOOLS } from './markupTools';
import IconButton from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { colors, radii, spacing } from '../../styles/tokens';

/** The tools and Undo. Pressing the selected drawing tool again opens its options. */
export default function MarkupToolbar({
  selectedTool,
  inks,
  canEdit,
  canUndo,
  onSelectTool,
  onOpenInkOptions,
  onUndo,
}) {
  const { haptics } = useServices();

  function selectTool(tool) {
    haptics.playTap();
    onSelectTool(tool);
  }

  return (
    <View role="toolbar" aria-label="Markup" style={styles.toolbar}>
      {Object.entries(TOOLS).map(([tool, { label, icon }]) => {
        const isSelected = tool === selectedTool;
        const hasOptions = isSelected && tool in inks;
        return (
          <View key={tool}>
            <IconButton
              icon={isSelected ? icon : `${icon}-outline`}
              label={label}
              variant={isSelected ? 'accent' : 'filled'}
              tone={isSelected ? 'onAccent' : 'default'}
              aria-selected={isSelected}
              accessibilityHint={hasOptions ? 'Opens colour and thickness' : undefined}
              isDisabled={!canEdit && tool !== 'move'}
              onPress={hasOptions ? onOpenInkOptions : () => selectTool(tool)}
            />
            {hasOptions && <View style={[styles.inkBadge, { backgroundColor: inks[tool].color }]} />}
          </View>
        );
      })}
      <IconButton icon="arrow-undo-outline" label="Undo" tone="default" isDisabled={!canUndo} onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  inkBadge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
});
