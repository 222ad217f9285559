import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import LibraryScreen from '../screens/Library/LibraryScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

// A screen and its libraries load on its first visit, not at the app's start.
const getCalendarScreen = () =>
  require('../screens/Calendar/CalendarScreen').default;
const getSettingsScreen = () =>
  require('../screens/Settings/SettingsScreen').default;
const getThisMonthScreen = () =>
  require('../screens/ThisMonth/ThisMonthScreen').default;

const renderTabBar = props => <TabBar {...props} />;

const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Library" component={LibraryScreen} />
    <Tab.Screen name="ThisMonth" getComponent={getThisMonthScreen} />
    <Tab.Screen name="Calendar" getComponent={getCalendarScreen} />
    <Tab.Screen name="Settings" getComponent={getSettingsScreen} />
  </Tab.Navigator>
);

export default Tabs;
