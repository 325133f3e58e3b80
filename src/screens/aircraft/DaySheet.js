import { formatClockTime, formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';
import { useNavigation } from '@react-navigation/native';

import BlockDatesForm from './BlockDatesForm';
import { EVENT_KINDS, formatEventDates } from './eventKinds';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import OnlineButton from '../common/OnlineButton';
import { useAction } from '../common/useAction';
import { DEFAULT_TIME_OF_DAY } from '../requestFlight/requestDrafts';

function describePeriod(event, timeZone) {
  if (event.kind === 'block' || event.startDate !== event.endDate) {
    return formatEventDates(event);
  }
  const [startTime, endTime] = [event.start, event.end].map((instant) =>
    formatClockTime(convertInstantToLocalTime(instant, timeZone)),
  );
  return `${startTime} – ${endTime}, home base time`;
}

export default function DaySheet({ aircraft, date, isPast, events, onClose }) {
  const navigation = useNavigation();
  const { functions } = useServices();
  const block = events.find((event) => event.kind === 'block');
  const release = useAction(() =>
    functions.callFunction('releaseAircraftDates', { bookingId: block.id }).then(onClose),
  );
  const draft = {
    aircraftId: aircraft.id,
    legs: [{ fromIdent: aircraft.homeIdent, departLocalTime: `${date}T${DEFAULT_TIME_OF_DAY}` }],
  };

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  return (
    <Sheet
      title={formatWeekdayDate(date)}
      message={events.length === 0 && `${aircraft.tailNumber} ${isPast ? 'did not fly' : 'is available'}.`}
      onClose={onClose}
    >
      {events.length > 0 && (
        <RowGroup>
          {events.map((event) => (
            <ListRow
              key={event.id}
              icon={EVENT_KINDS[event.kind].icon}
              title={event.description ?? EVENT_KINDS[event.kind].label}
              subtitle={describePeriod(event, aircraft.timeZone)}
              onPress={event.flightId && (() => openScreen('FlightDetail', { flightId: event.flightId }))}
            />
          ))}
        </RowGroup>
      )}
      {!isPast && events.length === 0 && <BlockDatesForm aircraftId={aircraft.id} startDate={date} onSaved={onClose} />}
      {!isPast && block && (
        <OnlineButton
          label="Release these dates"
          variant="neutral"
          offlineMessage="Reconnect to release dates."
          isPending={release.isPending}
          onPress={release.runAction}
        />
      )}
      <FieldError message={release.errorMessage} />
      {!isPast && (
        <Button label={`Fly ${aircraft.tailNumber}`} onPress={() => openScreen('RequestFlight', { draft })} />
      )}
    </Sheet>
  );
}
