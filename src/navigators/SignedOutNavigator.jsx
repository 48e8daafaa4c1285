import { createStackNavigator } from '@react-navigation/stack';
import { ConnectScreen } from '@/screens/Connect/Connect';
import { SignInScreen } from '@/screens/SignIn/SignIn';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Connect" component={ConnectScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
