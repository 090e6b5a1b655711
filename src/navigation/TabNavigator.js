import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components';
import { selectAccess } from '../store';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
// A hidden tab renders a change, such as another player, only once it is shown again.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true };
const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const initialRouteName = useSelector(selectAccess) === 'full' ? 'Tournaments' : 'Calendar';
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={SCREEN_OPTIONS}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
