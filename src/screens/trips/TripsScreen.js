import FlightLog from './FlightLog';
import RequestList from './RequestList';
import IconButton from '../../components/IconButton';
import SegmentTabs from '../../components/SegmentTabs';
import { useProfile } from '../../context/queryHooks';
import AccountButton from '../common/AccountButton';
import Screen from '../common/Screen';
import EmptyLegList from '../emptyLegs/EmptyLegList';

const SEGMENTS = [
  { value: 'flights', label: 'Flights', List: FlightLog },
  { value: 'requests', label: 'Requests', List: RequestList },
  { value: 'emptyLegs', label: 'Empty legs', List: EmptyLegList, role: 'member' },
];

export default function TripsScreen({ navigation, route }) {
  const { roles } = useProfile();
  const segments = SEGMENTS.filter(({ role }) => !role || roles.includes(role));
  const { value, List } = segments.find((segment) => segment.value === route.params?.segment) ?? segments[0];

  return (
    <Screen
      title="Trips"
      trailing={
        <>
          <IconButton icon="add" label="New flight request" onPress={() => navigation.navigate('RequestFlight')} />
          <AccountButton />
        </>
      }
      subheader={
        <SegmentTabs options={segments} value={value} onChange={(segment) => navigation.setParams({ segment })} />
      }
      isScrollable={false}
    >
      <List />
    </Screen>
  );
}
