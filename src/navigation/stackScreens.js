import AccountScreen from '../screens/account/AccountScreen';
import ProfileSettingsScreen from '../screens/account/ProfileSettingsScreen';
import CardPurchaseScreen from '../screens/cardPurchase/CardPurchaseScreen';
import DocumentsScreen from '../screens/documents/DocumentsScreen';
import DocumentViewerScreen from '../screens/documents/DocumentViewerScreen';
import EmptyLegScreen from '../screens/emptyLegs/EmptyLegScreen';
import FlightDetailScreen from '../screens/flightDetail/FlightDetailScreen';
import NotificationListScreen from '../screens/notifications/NotificationListScreen';
import ManifestScreen from '../screens/passengers/ManifestScreen';
import PassengerEditorScreen from '../screens/passengers/PassengerEditorScreen';
import PassengersScreen from '../screens/passengers/PassengersScreen';
import PreferenceSheetScreen from '../screens/preferences/PreferenceSheetScreen';
import RequestDetailScreen from '../screens/requestDetail/RequestDetailScreen';
import RequestFlightScreen from '../screens/requestFlight/RequestFlightScreen';
import ScanDocumentScreen from '../screens/scan/ScanDocumentScreen';
import StatementDetailScreen from '../screens/statements/StatementDetailScreen';
import StatementsScreen from '../screens/statements/StatementsScreen';
import UnsentChangesScreen from '../screens/unsentChanges/UnsentChangesScreen';

// The signature pad and the viewer need horizontal drags for themselves.
const NO_BACK_GESTURE = { gestureEnabled: false };

/** The screens that open above the tabs. With `getId`, another record opens in a screen of its own. */
export const STACK_SCREENS = [
  { name: 'Account', component: AccountScreen },
  { name: 'CardPurchase', component: CardPurchaseScreen, options: NO_BACK_GESTURE },
  { name: 'Documents', component: DocumentsScreen },
  { name: 'DocumentViewer', component: DocumentViewerScreen, options: NO_BACK_GESTURE },
  { name: 'EmptyLeg', component: EmptyLegScreen, getId: ({ params }) => params.emptyLegId },
  { name: 'FlightDetail', component: FlightDetailScreen, getId: ({ params }) => params.flightId },
  { name: 'Manifest', component: ManifestScreen },
  { name: 'NotificationList', component: NotificationListScreen },
  { name: 'PassengerEditor', component: PassengerEditorScreen },
  { name: 'Passengers', component: PassengersScreen },
  { name: 'PreferenceSheet', component: PreferenceSheetScreen },
  { name: 'ProfileSettings', component: ProfileSettingsScreen },
  { name: 'RequestDetail', component: RequestDetailScreen, getId: ({ params }) => params.requestId },
  { name: 'RequestFlight', component: RequestFlightScreen },
  { name: 'ScanDocument', component: ScanDocumentScreen },
  { name: 'StatementDetail', component: StatementDetailScreen, getId: ({ params }) => params.statementId },
  { name: 'Statements', component: StatementsScreen },
  { name: 'UnsentChanges', component: UnsentChangesScreen },
];
