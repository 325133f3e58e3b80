import StatusChip from './StatusChip';

const CHIP_PROPS = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Completed', tone: 'subdued' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export default function FlightStatusChip({ status }) {
  return <StatusChip {...CHIP_PROPS[status]} />;
}
