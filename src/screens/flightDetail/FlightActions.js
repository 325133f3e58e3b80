import { formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { formatDestinations, formatRoute } from '@aurelane/domain/legFormat';
import { PDF_CONTENT_TYPE } from '@aurelane/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import ActionTile from '../../components/ActionTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useProfile } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import { layout } from '../../styles/tokens';
import { buildCalendarEvent } from '../../utils/calendarEvent';
import { buildTripSheetHtml } from '../../utils/tripSheetHtml';
import ShareSheet from '../common/ShareSheet';
import { useToastAction } from '../common/useAction';
import { usePassengerNames } from '../passengers/usePassengers';
import { buildRepeatDraft } from '../requestFlight/requestDrafts';

export default function FlightActions({ flight }) {
  const { legs } = flight;
  const navigation = useNavigation();
  const { calendar, printer } = useServices();
  const { concierge } = useProfile();
  const passengerNames = usePassengerNames(flight.passengerIds);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const addToCalendar = useToastAction((leg) => calendar.presentNewEvent(buildCalendarEvent(flight, leg))).runAction;

  return (
    <View style={layout.columns}>
      {flight.status === 'confirmed' && (
        <ActionTile
          icon="calendar-outline"
          label="Calendar"
          onPress={() => (legs.length > 1 ? setOpenSheetName('calendar') : addToCalendar(legs[0]))}
        />
      )}
      {flight.status !== 'cancelled' && (
        <ActionTile icon="share-outline" label="Trip sheet" onPress={() => setOpenSheetName('share')} />
      )}
      <ActionTile
        icon="repeat"
        label="Fly again"
        onPress={() => navigation.navigate('RequestFlight', { draft: buildRepeatDraft(flight) })}
      />
      {openSheetName === 'calendar' && (
        <Sheet title="Add to calendar" onClose={closeSheet}>
          <RowGroup>
            {legs.map((leg) => (
              <ListRow
                key={leg.departAt}
                icon="calendar-outline"
                title={formatRoute([leg])}
                subtitle={formatWeekdayDate(leg.departLocalTime)}
                onPress={() => addToCalendar(leg)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {openSheetName === 'share' && (
        <ShareSheet
          title={`Trip sheet, ${formatDestinations(legs)}`}
          message="For your driver or guests. It has no prices, birth dates or ID numbers."
          contentType={PDF_CONTENT_TYPE}
          loadBytes={() => printer.printPdf(buildTripSheetHtml({ flight, passengerNames, concierge }))}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
