import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Portal } from 'react-native-paper';

import { navigationTheme, useStackOptions } from './navigationOptions';
import RoleTabNavigator from './RoleTabNavigator';
import { STACK_SCREENS } from './stackScreens';
import { useServices } from '../context/ServicesContext';
import { ToastProvider } from '../context/ToastContext';
import ProfileGate from '../screens/signIn/ProfileGate';

const Stack = createStackNavigator();

export default function SignedInNavigator() {
  const { haptics } = useServices();
  return (
    <ProfileGate>
      <NavigationContainer theme={navigationTheme} onStateChange={() => haptics.playTap()}>
        <ToastProvider>
          <Portal.Host>
            <Stack.Navigator screenOptions={useStackOptions()}>
              <Stack.Screen name="Tabs" component={RoleTabNavigator} />
              {STACK_SCREENS.map((screen) => (
                <Stack.Screen key={screen.name} {...screen} />
              ))}
            </Stack.Navigator>
          </Portal.Host>
        </ToastProvider>
      </NavigationContainer>
    </ProfileGate>
  );
}
