import { isStaffMessage } from '@aurelane/domain/message';
import { useMemo } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import MessageRow from './MessageRow';
import { buildThreadRows, mergeUnreadMessages } from './threadRows';
import { useUnreadMessages } from './useUnreadMessages';
import EmptyState from '../../components/EmptyState';
import { useMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { MESSAGES_QUERY } from '../../stores/queries';
import { colors, spacing } from '../../styles/tokens';
import QueryFallback from '../common/QueryFallback';
import { PagingFooter } from '../common/RecordList';
import { useToday } from '../common/useToday';
import PermissionNotice from '../notifications/PermissionNotice';

const getRowId = (row) => row.message.id;

export default function MessageList() {
  const { userId } = useSession();
  const result = useQuery(MESSAGES_QUERY);
  const mutations = useMutations('sendMessage');
  const today = useToday();
  const unreadMessages = useUnreadMessages().records;
  const rows = useMemo(
    () => buildThreadRows(mergeUnreadMessages(result.records, unreadMessages), mutations, userId),
    [result.records, unreadMessages, mutations, userId],
  );

  if (rows.length === 0) {
    return (
      <ScrollView style={styles.list} contentContainerStyle={styles.content}>
        {result.status === 'ready' ? (
          <EmptyState
            icon="chatbubble-outline"
            message="Write to us below about a trip, catering, a car or anything else."
          />
        ) : (
          <QueryFallback result={result} shape="row" />
        )}
      </ScrollView>
    );
  }
  // FlashList 2.0 has no `inverted` prop.
  return (
    <FlatList
      inverted
      data={rows}
      keyExtractor={getRowId}
      renderItem={({ item }) => <MessageRow {...item} today={today} />}
      onEndReached={result.loadNextPage}
      ListHeaderComponent={
        isStaffMessage(rows[0].message) ? null : <PermissionNotice message="We can tell you the moment we reply." />
      }
      ListFooterComponent={result.hasMore ? PagingFooter : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
