import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { BirthdaysScreen } from '../screens/birthdays/BirthdaysScreen';
import { ContractsScreen } from '../screens/contracts/ContractsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/settings/MoreScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Birthdays" component={BirthdaysScreen} />
      <Tab.Screen name="Contracts" component={ContractsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
