import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import CalendarScreen from '../screens/Calendar/CalendarScreen';
import LibraryScreen from '../screens/Library/LibraryScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import ThisMonthScreen from '../screens/ThisMonth/ThisMonthScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Library" component={LibraryScreen} />
    <Tab.Screen name="ThisMonth" component={ThisMonthScreen} />
    <Tab.Screen name="Calendar" component={CalendarScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default Tabs;
