/* eslint-env jest */
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, userEvent } from '@testing-library/react-native';
import { AppProviders } from '../../src/AppProviders';
import { ConfirmProvider } from '../../src/components';
import { LISTENERS } from '../../src/listeners';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { TABS } from '../../src/navigation/tabs';
import { startTestStore } from './startTestStore';

const Stack = createNativeStackNavigator();

// Lists and navigators set state from timers. A real timer can fire between two steps of a test,
// outside `act`; a fake one fires only while Testing Library waits.
beforeEach(() => jest.useFakeTimers());

async function renderWithProviders(renderContent, options) {
  const context = await startTestStore({ listeners: LISTENERS, ...options });
  const navigation = createNavigationContainerRef();
  render(
    <AppProviders store={context.store} services={context.services}>
      {renderContent(navigation)}
    </AppProviders>,
  );
  await act(async () => {});
  return { ...context, navigation, user: userEvent.setup() };
}

/** Renders the whole app after its first sync. Takes the options of `startTestStore`. */
export const renderApp = (options) =>
  renderWithProviders((navigation) => <RootNavigator ref={navigation} />, options);

/** Renders the whole app and opens the stack screen or tab `name`. */
export async function renderScreen(name, { params, ...options } = {}) {
  const context = await renderApp(options);
  const isTab = TABS.some((tab) => tab.name === name);
  const target = isTab ? ['Tabs', { screen: name, params }] : [name, params];
  await act(async () => context.navigation.navigate(...target));
  return context;
}

/** Renders `element` as a screen that has an empty one, `Previous`, to go back to. */
export function renderComponent(element, options) {
  const initialState = { routes: [{ name: 'Previous' }, { name: 'Subject' }] };
  return renderWithProviders(
    (navigation) => (
      <ConfirmProvider>
        <NavigationContainer ref={navigation} initialState={initialState}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    ),
    options,
  );
}
