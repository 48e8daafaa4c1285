import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '@/components/template';
import { AlbumsScreen } from '@/screens/Albums/Albums';
import { SearchScreen } from '@/screens/Search/Search';
import { SettingsScreen } from '@/screens/Settings/Settings';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Albums" component={AlbumsScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
