import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useBackgroundRequest } from './useBackgroundRequest';

const PAGE_CENTRE = [0.5, 0.5];
const EDIT_ACTIONS = [{ name: 'addNote', label: 'Add note' }];

/** Covers the viewport to receive `gesture`. A screen reader finds the page's text here, and can add a note. */
export default function PageTouchArea({ client, gesture, pageNumber, pageCount, canEdit, onAddNote }) {
  const pageText = useBackgroundRequest(client, 'extractText', pageNumber);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Page ${pageNumber} of ${pageCount}`}
        aria-valuetext={pageText ?? undefined}
        accessibilityActions={canEdit ? EDIT_ACTIONS : []}
        onAccessibilityAction={() => onAddNote(PAGE_CENTRE)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
