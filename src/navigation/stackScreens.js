import AccountScreen from '../screens/account/AccountScreen';
import FlightDetailScreen from '../screens/flightDetail/FlightDetailScreen';
import RequestDetailScreen from '../screens/requestDetail/RequestDetailScreen';
import RequestFlightScreen from '../screens/requestFlight/RequestFlightScreen';
import UnsentChangesScreen from '../screens/unsentChanges/UnsentChangesScreen';

/** The screens that open above the tabs. */
export const STACK_SCREENS = [
  { name: 'Account', component: AccountScreen },
  { name: 'FlightDetail', component: FlightDetailScreen },
  { name: 'RequestDetail', component: RequestDetailScreen },
  { name: 'RequestFlight', component: RequestFlightScreen },
  { name: 'UnsentChanges', component: UnsentChangesScreen },
];
