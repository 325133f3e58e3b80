import { FlashList } from '@shopify/flash-list';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import QueryFallback from './QueryFallback';
import Footnote from '../../components/Footnote';
import KeyboardSafeView from '../../components/KeyboardSafeView';
import RowGroupItem from '../../components/RowGroupItem';
import { useIsOnline } from '../../context/queryHooks';
import { spacing } from '../../styles/tokens';

const getItemId = (item) => item.id;

export function PagingFooter() {
  const isOnline = useIsOnline();
  return isOnline ? (
    <ActivityIndicator aria-label="Loading more" />
  ) : (
    <Footnote>Earlier items load when you reconnect.</Footnote>
  );
}

function ListBody({ result, items = result.records, renderItem, shape = 'card', header, footer, empty }) {
  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, styles.fallback]}>
        {header}
        {result.status === 'ready' ? empty : <QueryFallback result={result} shape={shape} />}
      </ScrollView>
    );
  }

  const renderFramedItem = ({ item, index }) =>
    shape === 'row' ? (
      <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
        {renderItem(item)}
      </RowGroupItem>
    ) : (
      <View style={index > 0 && styles.cardGap}>{renderItem(item)}</View>
    );

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      renderItem={renderFramedItem}
      onEndReached={result.loadNextPage}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // By default FlashList holds the scroll position, which hides a record that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.cardGap}>{result.hasMore ? <PagingFooter /> : footer}</View>}
    />
  );
}

/**
 * A virtualized list of a query `result`, with its loading, error and `empty` states, that pages on scroll. `items`
 * replaces the result's records when a screen filters or extends them. Items of shape "row" form one card. `header`
 * scrolls with them, and `pinnedHeader` stays mounted in every state, as a search field must.
 */
export default function RecordList({ pinnedHeader, ...listProps }) {
  return (
    <KeyboardSafeView>
      {pinnedHeader && <View style={[styles.content, styles.header]}>{pinnedHeader}</View>}
      <ListBody {...listProps} />
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  fallback: { flexGrow: 1, gap: spacing.sm },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  cardGap: { paddingTop: spacing.sm },
});
