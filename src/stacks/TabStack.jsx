import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FocusScreen } from '../screens/focus/FocusScreen';
import { GardenScreen } from '../screens/garden/GardenScreen';
import { IslandScreen } from '../screens/island/IslandScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './components/TabBar';

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

export function TabStack() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Island" getComponent={() => IslandScreen} />
      <Tab.Screen name="Journal" getComponent={() => JournalScreen} />
      <Tab.Screen name="Focus" getComponent={() => FocusScreen} />
      <Tab.Screen name="Garden" getComponent={() => GardenScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
