import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components';
import { selectAccess } from '../store';
import { ErrorBoundary } from './ErrorBoundary';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;
// A tab that throws must not hide the other tabs.
const renderTab = ({ children }) => (
  <ErrorBoundary retryLabel="Try again">{children}</ErrorBoundary>
);

export function TabNavigator() {
  const initialRouteName = useSelector(selectAccess) === 'full' ? 'Tournaments' : 'Calendar';
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenLayout={renderTab}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
