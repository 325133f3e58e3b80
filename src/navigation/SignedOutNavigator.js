import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';

import { navigationTheme, useStackOptions } from './navigationOptions';
import CodeEntryScreen from '../screens/signIn/CodeEntryScreen';
import CodeRequestScreen from '../screens/signIn/CodeRequestScreen';
import PasswordResetScreen from '../screens/signIn/PasswordResetScreen';
import SignInScreen from '../screens/signIn/SignInScreen';

const Stack = createStackNavigator();

export default function SignedOutNavigator() {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
        <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
