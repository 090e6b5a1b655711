import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInCodeScreen } from '../features/auth/screens/SignInCodeScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}
