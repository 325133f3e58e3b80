import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { Portal } from 'react-native-paper';

import { LinkOpener } from './deepLinks';
import DeviceSync from './DeviceSync';
import { navigationTheme, useStackOptions } from './navigationOptions';
import RoleTabNavigator from './RoleTabNavigator';
import { STACK_SCREENS } from './stackScreens';
import { PushPermissionProvider } from '../context/PushPermissionContext';
import { useServices } from '../context/ServicesContext';
import { ToastProvider } from '../context/ToastContext';
import LockGate from '../screens/lock/LockGate';
import NotificationBanner from '../screens/notifications/NotificationBanner';
import ProfileGate from '../screens/signIn/ProfileGate';

const Stack = createStackNavigator();

function AccountNavigator({ pendingLink }) {
  const { haptics } = useServices();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
      onStateChange={() => haptics.playTap()}
    >
      <Portal.Host>
        <Stack.Navigator screenOptions={useStackOptions()}>
          <Stack.Screen name="Tabs" component={RoleTabNavigator} />
          {STACK_SCREENS.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Navigator>
      </Portal.Host>
      <NotificationBanner />
      <DeviceSync />
      {isReady && <LinkOpener {...pendingLink} />}
    </NavigationContainer>
  );
}

/** Sheets, toasts and banners are all inside the lock gate, so the lock covers them too. */
export default function SignedInNavigator({ pendingLink }) {
  return (
    <LockGate>
      <ProfileGate>
        <PushPermissionProvider>
          <ToastProvider>
            <AccountNavigator pendingLink={pendingLink} />
          </ToastProvider>
        </PushPermissionProvider>
      </ProfileGate>
    </LockGate>
  );
}
