import { useUnreadIds } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { UNREAD_MESSAGES_QUERY } from '../../stores/queries';
import { useRemainingPages } from '../common/useRemainingPages';

export function useUnreadMessages() {
  const result = useQuery(UNREAD_MESSAGES_QUERY);
  useRemainingPages(result, true);
  return { ...result, unreadIds: useUnreadIds('messages', result.records) };
}
