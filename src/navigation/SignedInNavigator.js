import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenBannerContext } from '../components';
import { useInviteNavigation } from '../features/family/hooks/useInviteNavigation';
import { PlayerFormScreen } from '../features/players/screens/PlayerFormScreen';
import { useNotificationPress } from '../features/reminders/hooks/useNotificationPress';
import { SyncBanner } from '../features/sync/components/SyncBanner';
import { ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const SYNC_BANNER = <SyncBanner />;

export function SignedInNavigator({ isOnboarding }) {
  useInviteNavigation(isOnboarding);
  useNotificationPress();
  return (
    <ScreenBannerContext value={SYNC_BANNER}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarding ? (
          <Stack.Screen
            name="Onboarding"
            component={PlayerFormScreen}
            initialParams={{ isFirstPlayer: true }}
          />
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {ROUTES.map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </ScreenBannerContext>
  );
}
