import { convertInstantToDeviceTime, formatMonthName, formatShortDate } from '@aurelane/domain/dateFormat';
import { formatAmount } from '@aurelane/domain/money';
import { analyzeStatement } from '@aurelane/domain/statement';
import { joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import TrendChart from './TrendChart';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import StatusChip from '../../components/StatusChip';
import ValueRow from '../../components/ValueRow';
import { useQuery } from '../../context/queryHooks';
import { createStatementTrendQuery } from '../../stores/queries';
import { layout } from '../../styles/tokens';

const MAX_DISPLAY_AMOUNT_LENGTH = 11;

function MonthlyChange({ changeCents, previousMonth, currency }) {
  const monthName = formatMonthName(`${previousMonth}-01`);
  if (changeCents === 0) {
    return <AppText variant="caption">The same as {monthName}</AppText>;
  }
  return (
    <AppText variant="caption">
      <AppText
        variant="caption"
        tone={changeCents < 0 ? 'success' : 'default'}
      >{`${formatAmount(Math.abs(changeCents), currency)} ${changeCents < 0 ? 'less' : 'more'}`}</AppText>
      {` than ${monthName}`}
    </AppText>
  );
}

export default function StatementSummary({ statement }) {
  const { totalCents, currency, replacedStatementId } = statement;
  const navigation = useNavigation();
  const trendResult = useQuery(createStatementTrendQuery(statement));
  const analysis = analyzeStatement(statement, trendResult.records);
  const total = formatAmount(totalCents, currency);

  return (
    <>
      {!statement.isCurrent && (
        <Notice title="An earlier revision" message="A corrected statement replaces this one." />
      )}
      <Card>
        <View>
          <View style={layout.wrappingSpreadRow}>
            <AppText variant="section">
              {joinDetails(totalCents < 0 ? 'Net credit' : 'Net due', statement.tailNumber)}
            </AppText>
            <StatusChip
              icon="shield-checkmark"
              tone="success"
              label={`Signed ${formatShortDate(convertInstantToDeviceTime(statement.signedAt))}`}
            />
          </View>
          <AppText variant={total.length > MAX_DISPLAY_AMOUNT_LENGTH ? 'title' : 'display'}>{total}</AppText>
          {analysis.changeCents !== null && <MonthlyChange {...analysis} currency={currency} />}
        </View>
        <TrendChart trend={analysis.trend} currency={currency} />
        <Divider bold />
        <ValueRow
          label="Year to date"
          value={trendResult.status === 'ready' ? formatAmount(analysis.yearToDateCents, currency) : '…'}
        />
        <ValueRow
          label="Net cost per flight hour"
          value={
            analysis.centsPerFlightHour === null ? 'No flights' : formatAmount(analysis.centsPerFlightHour, currency)
          }
        />
      </Card>
      {replacedStatementId && (
        <RowGroup>
          <ListRow
            icon="git-compare-outline"
            title={`Revision ${statement.revision}`}
            subtitle="See the earlier revision"
            onPress={() => navigation.push('StatementDetail', { statementId: replacedStatementId })}
          />
        </RowGroup>
      )}
    </>
  );
}
