import { Button } from '@mantine/core';
import { IoSearchOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { EmptyState, QueryResult } from './states';
import { useRecord } from '../data/useRecords';

export function NotFoundState() {
  return (
    <EmptyState icon={IoSearchOutline} title="Not found" text="The link is wrong, or the record has been deleted.">
      <Button component={Link} to="/requests" variant="default">
        Go to the queue
      </Button>
    </EmptyState>
  );
}

/** Renders `children(record)` for the document at `path`. */
export default function RecordPage({ path, children }) {
  return (
    <QueryResult result={useRecord(path)} empty={<NotFoundState />}>
      {children}
    </QueryResult>
  );
}
