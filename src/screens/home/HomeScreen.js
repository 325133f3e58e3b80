import { getGivenName } from '@aurelane/domain/text';

import AircraftStrip from './AircraftStrip';
import JetCardSummary from './JetCardSummary';
import NextFlightCard from './NextFlightCard';
import OpenRequestsRow from './OpenRequestsRow';
import ScheduleFlightCard from './ScheduleFlightCard';
import { useProfile } from '../../context/queryHooks';
import AccountButton from '../common/AccountButton';
import ConciergeCard from '../common/ConciergeCard';
import Screen from '../common/Screen';
import { useCurrentTime } from '../common/useCurrentTime';

function getGreeting(currentTime) {
  const hour = new Date(currentTime).getHours();
  if (hour < 4 || hour >= 18) {
    return 'Good evening';
  }
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

export default function HomeScreen({ navigation }) {
  const { name, roles } = useProfile();
  const currentTime = useCurrentTime();

  return (
    <Screen overline={getGreeting(currentTime)} title={getGivenName(name)} trailing={<AccountButton />} hasGlow>
      <NextFlightCard currentTime={currentTime} />
      <ScheduleFlightCard onPress={() => navigation.navigate('RequestFlight')} />
      <OpenRequestsRow currentTime={currentTime} />
      {roles.includes('member') && <JetCardSummary currentTime={currentTime} />}
      {roles.includes('owner') && <AircraftStrip currentTime={currentTime} />}
      <ConciergeCard />
    </Screen>
  );
}
