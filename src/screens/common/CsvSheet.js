import ShareSheet from './ShareSheet';
import { useRemainingPages } from './useRemainingPages';
import { useIsOnline } from '../../context/queryHooks';

/** Exports every record of a query `result`. It waits for the last page, so a file is never partial. */
export default function CsvSheet({ title, result, buildCsv, onClose }) {
  const isOnline = useIsOnline();
  useRemainingPages(result, true);
  const isComplete = result.status === 'ready' && !result.hasMore;
  const waitMessage = isOnline ? 'Loading every row…' : 'Reconnect to load every row.';

  return (
    <ShareSheet
      title={title}
      message="A CSV file that opens in any spreadsheet."
      contentType="text/csv"
      loadBytes={() => new TextEncoder().encode(buildCsv(result.records))}
      waitMessage={!isComplete && waitMessage}
      onClose={onClose}
    />
  );
}
