import {
  convertInstantToDeviceTime,
  formatDaysAhead,
  formatMonthName,
  formatShortDate,
} from '@aurelane/domain/dateFormat';
import { DAY_MS } from '@aurelane/domain/duration';
import { countDaysBetween } from '@aurelane/domain/localTime';
import { joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import { formatEventDates } from './eventKinds';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatusChip from '../../components/StatusChip';
import { useQuery } from '../../context/queryHooks';
import { createLatestStatementQuery, createUpcomingEventsQuery } from '../../stores/queries';

const NEW_STATEMENT_AGE_MS = 7 * DAY_MS;

function describeWindow(window, today) {
  const dayCount = countDaysBetween(today, window.startDate);
  return joinDetails(formatEventDates(window), dayCount < 0 ? 'under way' : formatDaysAhead(dayCount).toLowerCase());
}

function describePreferences({ preferenceVersion, preferencesUpdatedAt }) {
  return preferenceVersion > 0
    ? `Version ${preferenceVersion} · updated ${formatShortDate(convertInstantToDeviceTime(preferencesUpdatedAt))}`
    : 'Tell the crew how you like to fly';
}

export default function AircraftLinks({ aircraft, today, currentTime }) {
  const navigation = useNavigation();
  const aircraftId = aircraft.id;
  const windowsResult = useQuery(createUpcomingEventsQuery('maintenanceWindows', aircraftId, currentTime));
  const windows = windowsResult.records.filter((window) => window.end > currentTime);
  const [statement] = useQuery(createLatestStatementQuery(aircraftId)).records;

  return (
    <RowGroup>
      {windows.map((window) => (
        <ListRow
          key={window.id}
          icon="construct-outline"
          title={window.description}
          subtitle={describeWindow(window, today)}
        />
      ))}
      {windows.length === 0 && windowsResult.status === 'ready' && (
        <ListRow icon="construct-outline" title="Maintenance" subtitle="Nothing scheduled" />
      )}
      <ListRow
        icon="receipt-outline"
        title="Statements"
        subtitle={statement && `${formatMonthName(`${statement.month}-01`)} is ready`}
        badge={currentTime - statement?.signedAt < NEW_STATEMENT_AGE_MS && <StatusChip label="New" tone="accent" />}
        onPress={() => navigation.navigate('Statements', { aircraftId })}
      />
      <ListRow
        icon="options-outline"
        title="Preference Sheet"
        subtitle={describePreferences(aircraft)}
        onPress={() => navigation.navigate('PreferenceSheet', { aircraftId })}
      />
    </RowGroup>
  );
}
