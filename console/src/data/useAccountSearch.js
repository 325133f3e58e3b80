import { listSearchWords } from '@aurelane/domain/text';
import { useDebouncedValue } from '@mantine/hooks';

import { queryAccounts } from './queries';
import { usePagedRecords } from './useRecords';

const DEBOUNCE_MS = 200;

/** Firestore matches one word in a query, so it gets the longest, and the other words filter each page. */
export function useAccountSearch(searchText) {
  const [debouncedText] = useDebouncedValue(searchText, DEBOUNCE_MS);
  const words = listSearchWords(debouncedText).sort((first, second) => second.length - first.length);
  const accounts = usePagedRecords(queryAccounts(words[0]));

  // The results of an earlier text are withheld, so that Enter cannot choose an account that does not match.
  if (debouncedText !== searchText) {
    return { ...accounts, data: [], isLoading: true, hasNextPage: false };
  }
  return {
    ...accounts,
    data: accounts.data.filter((account) => words.every((word) => account.searchTerms.includes(word))),
  };
}
