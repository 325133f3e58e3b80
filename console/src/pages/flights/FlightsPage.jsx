import { Group } from '@mantine/core';
import { IoAirplaneOutline } from 'react-icons/io5';

import FlightStatusChip from './FlightStatusChip';
import Chip from '../../components/Chip';
import Page from '../../components/Page';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import ViewTabs from '../../components/ViewTabs';
import { queryFlights } from '../../data/queries';
import MissingNamesChip from '../trips/MissingNamesChip';
import { CLIENT_COLUMN, DEPARTURE_COLUMN, ROUTE_COLUMN } from '../trips/tripColumns';

function ManifestSummary({ flight }) {
  const isOpen = flight.status === 'confirmed';
  return (
    <Group gap="xs">
      {flight.paxCount}
      {isOpen && <MissingNamesChip trip={flight} />}
      {isOpen && flight.passengersChangedAt && <Chip tone="info" label="Changed by the client" />}
    </Group>
  );
}

const COLUMNS = [
  ROUTE_COLUMN,
  DEPARTURE_COLUMN,
  { header: 'Aircraft', renderCell: (flight) => <Summary title={flight.tailNumber} detail={flight.aircraftType} /> },
  CLIENT_COLUMN,
  { header: 'Passengers', renderCell: (flight) => <ManifestSummary flight={flight} /> },
  { header: 'Status', renderCell: (flight) => <FlightStatusChip flight={flight} /> },
];

const VIEWS = [
  { name: 'confirmed', label: 'Upcoming', direction: 'asc', emptyText: 'Confirm an accepted request to add a flight.' },
  { name: 'completed', label: 'Completed', direction: 'desc', emptyText: 'Complete a flight once it has landed.' },
  { name: 'cancelled', label: 'Cancelled', direction: 'desc', emptyText: 'No flight has been cancelled.' },
].map(({ name, label, direction, emptyText }) => ({
  name,
  label,
  content: (
    <QueryTable
      query={queryFlights(name, direction)}
      columns={COLUMNS}
      getRowPath={({ userId, id }) => `/flights/${userId}/${id}`}
      empty={{ icon: IoAirplaneOutline, text: emptyText }}
    />
  ),
}));

export default function FlightsPage() {
  return (
    <Page title="Flights" subtitle="Times are local to each airport.">
      <ViewTabs views={VIEWS} />
    </Page>
  );
}
