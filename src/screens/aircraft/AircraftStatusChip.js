import { getAircraftStatus } from '@aurelane/domain/aircraftSchedule';

import { EVENT_KINDS } from './eventKinds';
import StatusChip from '../../components/StatusChip';
import { useQuery } from '../../context/queryHooks';
import { createUpcomingEventsQuery } from '../../stores/queries';

export default function AircraftStatusChip({ aircraftId, currentTime }) {
  const bookings = useQuery(createUpcomingEventsQuery('aircraftBookings', aircraftId, currentTime));
  const windows = useQuery(createUpcomingEventsQuery('maintenanceWindows', aircraftId, currentTime));
  if (bookings.status !== 'ready' || windows.status !== 'ready') {
    return null;
  }
  const status = getAircraftStatus([...bookings.records, ...windows.records], currentTime);
  return status === 'available' ? (
    <StatusChip label="Available" tone="success" />
  ) : (
    <StatusChip {...EVENT_KINDS[status].status} />
  );
}
