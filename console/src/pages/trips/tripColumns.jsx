import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatDepartureTime, formatDestinations, formatRoute } from '@aurelane/domain/legFormat';

import Summary from '../../components/Summary';
import { useCurrentTime } from '../../hooks/useCurrentTime';

export function DepartureSummary({ leg }) {
  return <Summary title={formatTripDate(leg.departLocalTime, useCurrentTime())} detail={formatDepartureTime(leg)} />;
}

export const ROUTE_COLUMN = {
  header: 'Route',
  renderCell: ({ legs }) => <Summary title={formatRoute(legs)} detail={formatDestinations(legs)} />,
};
export const DEPARTURE_COLUMN = { header: 'Departure', renderCell: ({ legs }) => <DepartureSummary leg={legs[0]} /> };
export const CLIENT_COLUMN = { header: 'Client', renderCell: (trip) => trip.clientName };
export const PASSENGERS_COLUMN = { header: 'Passengers', renderCell: (trip) => trip.paxCount };
