import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { TabBar } from '../components';
import { selectAccess } from '../store';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;

export function TabNavigator() {
  const initialRouteName = useSelector(selectAccess) === 'full' ? 'Tournaments' : 'Calendar';
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {TABS.map((tab) => (
        <Tab.Screen key={tab.name} {...tab} />
      ))}
    </Tab.Navigator>
  );
}
