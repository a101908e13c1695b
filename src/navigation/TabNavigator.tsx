import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { CoachScreen } from '@/screens/app/coach/Coach.screen';
import { FitnessScreen } from '@/screens/app/fitness/Fitness.screen';
import { HomeScreen } from '@/screens/app/home/Home.screen';
import { TimelineScreen } from '@/screens/app/timeline/Timeline.screen';
import type { TabParamList } from './routes.types';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
      <Tabs.Screen name="Fitness" component={FitnessScreen} />
    </Tabs.Navigator>
  );
}
