import { formatShortDate } from '@aurelane/domain/dateFormat';
import { formatNumber, joinDetails } from '@aurelane/domain/text';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import StatementAmount from './StatementAmount';
import StatementLineSheet from './StatementLineSheet';
import { buildStatementRows, PREVIEW_LINE_COUNT } from './statementRows';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import TextButton from '../../components/TextButton';
import { sizes, spacing } from '../../styles/tokens';
import RecordList from '../common/RecordList';

const MIN_INDENTED_WIDTH = 360;

const CATEGORY_ICONS = [
  [/crew|pilot|salar/i, 'people-outline'],
  [/fuel/i, 'water-outline'],
  [/maint|repair/i, 'construct-outline'],
  [/revenue|credit/i, 'trending-up'],
  [/hangar|parking/i, 'business-outline'],
  [/insur/i, 'shield-outline'],
  [/cater/i, 'restaurant-outline'],
];

function getCategoryIcon(category) {
  return CATEGORY_ICONS.find(([pattern]) => pattern.test(category))?.[1] ?? 'briefcase-outline';
}

export default function StatementLines({ statement, result, query, ...listProps }) {
  const { currency } = statement;
  const { width, fontScale } = useWindowDimensions();
  const indentStyle = width / fontScale >= MIN_INDENTED_WIDTH && { marginLeft: sizes.tile + spacing.sm };
  const [shownCounts, setShownCounts] = useState(() => new Map());
  const [openLine, setOpenLine] = useState(null);
  const rows = useMemo(
    () => buildStatementRows(result.records, query, shownCounts),
    [result.records, query, shownCounts],
  );
  const showLines = (category, lineCount) => setShownCounts(new Map(shownCounts).set(category, lineCount));

  function renderRow({ type, category, subtotalCents, isExpanded, hiddenCount, line }) {
    if (type === 'more') {
      return (
        <TextButton
          label={`Show ${formatNumber(hiddenCount)} more`}
          onPress={() => showLines(category, Infinity)}
          style={indentStyle}
        />
      );
    }
    if (type === 'line') {
      return (
        <ListRow
          title={line.description || line.category}
          titleVariant="body"
          subtitle={joinDetails(line.date && formatShortDate(line.date), line.vendor)}
          badge={<StatementAmount amountCents={line.amountCents} currency={currency} variant="body" />}
          onPress={() => setOpenLine(line)}
          style={indentStyle}
        />
      );
    }
    return (
      <ListRow
        aria-expanded={isExpanded}
        icon={getCategoryIcon(category)}
        title={category}
        badge={<StatementAmount amountCents={subtotalCents} currency={currency} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="subdued" size={18} />}
        onPress={() => showLines(category, isExpanded ? 0 : PREVIEW_LINE_COUNT)}
      />
    );
  }

  return (
    <>
      <RecordList
        {...listProps}
        result={result}
        items={rows}
        shape="row"
        renderItem={renderRow}
        empty={
          <EmptyState
            icon="search-outline"
            title="No lines match"
            message="Search by description, vendor, category or amount."
          />
        }
      />
      {openLine && <StatementLineSheet statement={statement} line={openLine} onClose={() => setOpenLine(null)} />}
    </>
  );
}
