import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/screens/home/HomeScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { KeepScreen } from '@/screens/keep/KeepScreen';
import { MapsScreen } from '@/screens/maps/MapsScreen';
import { QuestsScreen } from '@/screens/quests/QuestsScreen';
import type { TabParams } from '@/types/navigation';

import { FloatingTabBar } from './FloatingTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Items" component={ItemsScreen} />
      <Tab.Screen name="Keep" component={KeepScreen} />
      <Tab.Screen name="Quests" component={QuestsScreen} />
      <Tab.Screen name="Maps" component={MapsScreen} />
    </Tab.Navigator>
  );
}
