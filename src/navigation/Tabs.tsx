import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../../libs/common/routes';
import { Assistant } from '../screens/Assistant/Assistant';
import { Home } from '../screens/Home/Home';
import { Settings } from '../screens/Settings/Settings';
import { Stats } from '../screens/Stats/Stats';
import { TabBar } from './TabBar/TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false };
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator tabBar={tabBar} screenOptions={OPTIONS}>
      <Tab.Screen name="Home" component={Home} />
      <Tab.Screen name="Assistant" component={Assistant} />
      <Tab.Screen name="Stats" component={Stats} />
      <Tab.Screen name="Settings" component={Settings} />
    </Tab.Navigator>
  );
}
