import Chip from '../../components/Chip';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const STATUSES = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export default function FlightStatusChip({ flight }) {
  const isPastArrival = flight.arriveAt <= useCurrentTime();
  return flight.status === 'confirmed' && isPastArrival ? (
    <Chip label="Ready to complete" tone="accent" />
  ) : (
    <Chip {...STATUSES[flight.status]} />
  );
}
