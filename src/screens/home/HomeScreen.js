import { getGivenName } from '@aurelane/domain/text';
import { View } from 'react-native';

import AircraftStrip from './AircraftStrip';
import AttentionList from './AttentionList';
import JetCardSummary from './JetCardSummary';
import NextFlightCard from './NextFlightCard';
import OpenRequestsRow from './OpenRequestsRow';
import ScheduleFlightCard from './ScheduleFlightCard';
import ActionTile from '../../components/ActionTile';
import { useProfile } from '../../context/queryHooks';
import { layout } from '../../styles/tokens';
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
      <AttentionList currentTime={currentTime} />
      <OpenRequestsRow currentTime={currentTime} />
      {roles.includes('member') && <JetCardSummary currentTime={currentTime} />}
      {roles.includes('owner') && <AircraftStrip currentTime={currentTime} />}
      <ConciergeCard />
      <View style={layout.columns}>
        <ActionTile icon="people-outline" label="Passengers" onPress={() => navigation.navigate('Passengers')} />
        <ActionTile icon="document-text-outline" label="Documents" onPress={() => navigation.navigate('Documents')} />
      </View>
    </Screen>
  );
}
