import { DOCUMENT_KIND_LABELS } from '@aurelane/domain/document';
import { filterByText } from '@aurelane/domain/text';
import { useState } from 'react';

import DocumentRow from './DocumentRow';
import ChipScroller from '../../components/ChipScroller';
import ChoiceChip from '../../components/ChoiceChip';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import { useQuery } from '../../context/queryHooks';
import { createDocumentsQuery } from '../../stores/queries';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { useRemainingPages } from '../common/useRemainingPages';

export default function DocumentsScreen({ navigation }) {
  const [kind, setKind] = useState(null);
  const [query, setQuery] = useState('');
  const allResult = useQuery(createDocumentsQuery(null));
  const kindResult = useQuery(kind && createDocumentsQuery(kind));
  // Until one kind's own query has records, as when offline, the kind is filtered from the full list.
  const result = kindResult.status === 'ready' ? kindResult : allResult;
  const documents = result.records.filter((document) => !kind || document.kind === kind);
  useRemainingPages(result, query !== '');

  function clearFilters() {
    setKind(null);
    setQuery('');
  }

  return (
    <Screen title="Documents" updatedAt={result.updatedAt} isScrollable={false}>
      <RecordList
        result={result}
        items={filterByText(documents, query, (document) => `${document.title} ${DOCUMENT_KIND_LABELS[document.kind]}`)}
        shape="row"
        renderItem={(document) => <DocumentRow document={document} />}
        pinnedHeader={
          allResult.records.length > 0 && (
            <>
              <SearchField label="Search documents" value={query} onChangeText={setQuery} />
              <ChipScroller>
                {[[null, 'All'], ...Object.entries(DOCUMENT_KIND_LABELS)].map(([value, label]) => (
                  <ChoiceChip
                    key={label}
                    role="radio"
                    label={label}
                    isSelected={value === kind}
                    onPress={() => setKind(value)}
                  />
                ))}
              </ChipScroller>
            </>
          )
        }
        empty={
          kind || query ? (
            <EmptyState
              icon="search-outline"
              title="No documents match"
              message="Try other words, or another kind."
              actionLabel="Show all documents"
              onAction={clearFilters}
            />
          ) : (
            <EmptyState
              icon="document-text-outline"
              message="Contracts, invoices, statements and ID scans are kept here."
              actionLabel="Scan a passenger’s ID"
              onAction={() => navigation.navigate('Passengers')}
            />
          )
        }
      />
    </Screen>
  );
}
