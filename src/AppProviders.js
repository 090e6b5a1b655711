import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { DoubleTapProvider, ToastHost } from './components';
import { ServicesContext } from './services/ServicesContext';
import { selectSessionStatus, selectThemePreference } from './store';
import { ThemeProvider } from './theme';

// Sign-in is always dark.
const selectThemeMode = (state) =>
  selectSessionStatus(state) === 'signedOut' ? 'dark' : selectThemePreference(state);

function ThemedProviders({ children }) {
  return (
    <ThemeProvider mode={useSelector(selectThemeMode)}>
      <DoubleTapProvider>{children}</DoubleTapProvider>
      <ToastHost />
    </ThemeProvider>
  );
}

export function AppProviders({ store, services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <ThemedProviders>{children}</ThemedProviders>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
