import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import { useProfile } from '../context/queryHooks';
import AircraftScreen from '../screens/aircraft/AircraftScreen';
import HomeScreen from '../screens/home/HomeScreen';
import JetCardScreen from '../screens/jetCard/JetCardScreen';
import MessagesScreen from '../screens/messages/MessagesScreen';
import { useUnreadMessages } from '../screens/messages/useUnreadMessages';
import TripsScreen from '../screens/trips/TripsScreen';
import { colors } from '../styles/tokens';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 54;

const TABS = [
  { name: 'Home', label: 'Home', icon: 'home', component: HomeScreen },
  { name: 'Trips', label: 'Trips', icon: 'airplane', component: TripsScreen },
  { name: 'JetCard', label: 'Jet Card', icon: 'card', component: JetCardScreen, role: 'member' },
  { name: 'Aircraft', label: 'Aircraft', icon: 'speedometer', component: AircraftScreen, role: 'owner' },
  { name: 'Messages', label: 'Messages', icon: 'chatbubble', component: MessagesScreen },
];

function buildTabOptions({ label, icon }, unreadCount) {
  return {
    title: label,
    tabBarAccessibilityLabel: unreadCount > 0 ? `${label} tab, ${unreadCount} unread` : `${label} tab`,
    tabBarBadge: unreadCount || undefined,
    tabBarBadgeStyle: styles.badge,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'accent' : 'subdued'} size={24} />
    ),
  };
}

export default function RoleTabNavigator() {
  const { roles } = useProfile();
  const { unreadIds } = useUnreadMessages();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSubdued,
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.filter(({ role }) => !role || roles.includes(role)).map((tab) => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab, tab.name === 'Messages' ? unreadIds.length : 0)}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  badge: { color: colors.onAccent, fontFamily: 'System', fontSize: 11, fontWeight: '700' },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 14, fontWeight: '500', letterSpacing: -0.2 },
});
