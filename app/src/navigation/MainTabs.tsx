import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import type { TabRoutes } from '@/lib/routes';
import { LogScreen } from '@/screens/app/log/Log.screen';
import { SettingsScreen } from '@/screens/app/settings/Settings.screen';
import { TodayScreen } from '@/screens/app/today/Today.screen';
import { VitaminDScreen } from '@/screens/app/vitamin-d/VitaminD.screen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        of={icon}
        size={size}
        color={focused ? 'accent-soft-foreground' : 'muted'}
        strokeWidth={focused ? 2.5 : 2}
      />
    ),
  };
}

export function MainTabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} options={tab('Today', Sun)} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} options={tab('Log', ChartNoAxesColumn)} />
      <Tab.Screen name="VitaminD" getComponent={() => VitaminDScreen} options={tab('Vitamin D', Sparkles)} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} options={tab('Settings', Settings)} />
    </Tab.Navigator>
  );
}
