import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ConfirmProvider, Screen } from '../components';
import { FirstLoadScreen } from '../features/sync/screens/FirstLoadScreen';
import { selectAccount, selectHasLoaded, selectPlayers, selectSessionStatus } from '../store';
import { useTheme } from '../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function selectNavigationScope(state) {
  const account = selectAccount(state);
  return {
    status: selectSessionStatus(state),
    hasLoaded: selectHasLoaded(state),
    familyId: account?.family.id,
    access: account?.access,
    isOnboarding: account?.access === 'full' && selectPlayers(state).length === 0,
  };
}

function Navigator({ ref, status, hasLoaded, isOnboarding }) {
  const { colors, isDark } = useTheme();
  const navigationColors = { ...DefaultTheme.colors, background: colors.background };
  const theme = { ...DefaultTheme, dark: isDark, colors: navigationColors };
  if (status === 'restoring') {
    return <Screen />;
  }
  if (status === 'restoreFailed' || (status === 'signedIn' && !hasLoaded)) {
    return <FirstLoadScreen />;
  }
  return (
    <NavigationContainer ref={ref} theme={theme} documentTitle={{ enabled: false }}>
      {status === 'signedIn' ? (
        <SignedInNavigator isOnboarding={isOnboarding} />
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}

export function RootNavigator({ ref }) {
  const { isDark } = useTheme();
  const scope = useSelector(selectNavigationScope, shallowEqual);
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {/* A new scope closes every screen and dialog: they can hold data that is now withheld. */}
      <ConfirmProvider key={Object.values(scope).join()}>
        <ErrorBoundary>
          <Navigator ref={ref} {...scope} />
        </ErrorBoundary>
      </ConfirmProvider>
    </>
  );
}
