import DataTable from './DataTable';
import Pager from './Pager';
import Panel from './Panel';
import { EmptyState, QueryResult } from './states';
import { usePagedRecords } from '../data/useRecords';

/** A panel with one `page` of `usePagedRecords`. `empty` holds the props of its empty state. */
export function PagedTable({ page, title, action, empty, ...tableProps }) {
  return (
    <Panel title={title} action={action}>
      <div className="divided">
        <QueryResult result={page} empty={<EmptyState {...empty} />}>
          {(rows) => <DataTable rows={rows} {...tableProps} />}
        </QueryResult>
        <Pager page={page} />
      </div>
    </Panel>
  );
}

export default function QueryTable({ query, ...tableProps }) {
  return <PagedTable page={usePagedRecords(query)} {...tableProps} />;
}
