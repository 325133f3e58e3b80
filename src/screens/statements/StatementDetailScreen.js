import { buildStatementCsv } from '@aurelane/domain/csvExport';
import { formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { buildDocumentId } from '@aurelane/domain/document';
import { formatCount } from '@aurelane/domain/text';
import { useState } from 'react';

import StatementLines from './StatementLines';
import StatementSummary from './StatementSummary';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { useQuery, useRecord } from '../../context/queryHooks';
import { createStatementLinesQuery } from '../../stores/queries';
import CsvSheet from '../common/CsvSheet';
import FallbackScreen from '../common/FallbackScreen';
import Screen from '../common/Screen';

export default function StatementDetailScreen({ navigation, route }) {
  const result = useRecord('statements', route.params.statementId);
  const statement = result.record;
  const linesResult = useQuery(statement && createStatementLinesQuery(statement));
  const [query, setQuery] = useState(null);
  const [isExporting, setIsExporting] = useState(false);

  if (!statement) {
    return <FallbackScreen title="Statement" result={result} />;
  }

  const title = formatMonthAndYear(`${statement.month}-01`);
  const isSearching = query !== null;
  const linesTitle = (
    <SectionTitle
      title={formatCount(statement.lineCount, 'line')}
      actionLabel={isSearching ? 'Cancel' : 'Search'}
      onAction={() => setQuery(isSearching ? null : '')}
    />
  );
  return (
    <Screen
      title={title}
      trailing={
        <IconButton
          icon="share-outline"
          label="Export CSV"
          variant="plain"
          tone="accent"
          onPress={() => setIsExporting(true)}
        />
      }
      footer={
        <Button
          label="Download signed PDF"
          icon="download-outline"
          onPress={() =>
            navigation.navigate('DocumentViewer', { documentId: buildDocumentId('statement', statement.id) })
          }
        />
      }
      updatedAt={result.updatedAt}
      isScrollable={false}
    >
      <StatementLines
        statement={statement}
        result={linesResult}
        query={query ?? ''}
        header={
          !isSearching && (
            <>
              <StatementSummary statement={statement} />
              {linesTitle}
            </>
          )
        }
        pinnedHeader={
          isSearching && (
            <>
              <SearchField label="Search lines" value={query} onChangeText={setQuery} autoFocus />
              {linesTitle}
            </>
          )
        }
      />
      {isExporting && (
        <CsvSheet
          title={`${statement.tailNumber}, ${title}`}
          result={linesResult}
          buildCsv={(lines) => buildStatementCsv(lines, statement.currency)}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}
