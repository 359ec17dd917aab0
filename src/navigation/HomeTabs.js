import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ExportScreen from '../features/Export/ExportScreen.js';
import ProjectListScreen from '../features/Projects/ProjectListScreen.js';
import ResourcesScreen from '../features/Resources/ResourcesScreen.js';
import SettingsScreen from '../features/Settings/SettingsScreen.js';
import { guardedLayout } from './layouts.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const HomeTabs = () => (
  <Tab.Navigator
    tabBar={renderTabBar}
    screenLayout={guardedLayout}
    screenOptions={{ headerShown: false }}
  >
    <Tab.Screen name="Projects" component={ProjectListScreen} />
    <Tab.Screen name="Resources" component={ResourcesScreen} />
    <Tab.Screen name="Export" component={ExportScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default HomeTabs;
