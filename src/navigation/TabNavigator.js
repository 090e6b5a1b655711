import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar, useHasPainted } from '../components';
import { selectAccess } from '../store';
import { ErrorBoundary } from './ErrorBoundary';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
// A hidden tab renders a change, such as another player, only once it is shown again.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
const renderTabBar = (props) => <TabBar {...props} />;
// Every tab mounts at launch, and one that throws must not hide the deadlines.
const renderTab = ({ children }) => (
  <ErrorBoundary retryLabel="Try again">{children}</ErrorBoundary>
);

export function TabNavigator() {
  const initialRouteName = useSelector(selectAccess) === 'full' ? 'Tournaments' : 'Calendar';
  // The other tabs mount once the first one is on the screen, so that they open sooner.
  const hasPainted = useHasPainted();
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenLayout={renderTab}
      screenOptions={{ ...SCREEN_OPTIONS, lazy: !hasPainted }}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
