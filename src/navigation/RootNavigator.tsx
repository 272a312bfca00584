import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { BestiaryScreen } from '@/screens/bestiary/BestiaryScreen';
import { EnemyDetailScreen } from '@/screens/bestiary/EnemyDetailScreen';
import { ExpeditionEditorScreen } from '@/screens/expeditions/ExpeditionEditorScreen';
import { ExpeditionsScreen } from '@/screens/expeditions/ExpeditionsScreen';
import { FarmingGuideScreen } from '@/screens/farming/FarmingGuideScreen';
import { FarmingScreen } from '@/screens/farming/FarmingScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { DependencyGraphScreen } from '@/screens/graph/DependencyGraphScreen';
import { GunBuilderScreen } from '@/screens/guns/GunBuilderScreen';
import { HideoutScreen } from '@/screens/hideout/HideoutScreen';
import { ItemDetailScreen } from '@/screens/itemDetail/ItemDetailScreen';
import { LeaderboardScreen } from '@/screens/leaderboard/LeaderboardScreen';
import { MapViewScreen } from '@/screens/maps/MapViewScreen';
import { NoteEditorScreen } from '@/screens/notes/NoteEditorScreen';
import { NotesScreen } from '@/screens/notes/NotesScreen';
import { QuestDetailScreen } from '@/screens/quests/QuestDetailScreen';
import { DataSourcesScreen } from '@/screens/settings/DataSourcesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SkillPlannerScreen } from '@/screens/skills/SkillPlannerScreen';
import { TradersScreen } from '@/screens/traders/TradersScreen';
import { TrialsScreen } from '@/screens/trials/TrialsScreen';
import type { RootStackParams } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

// iOS 26 starts the back swipe anywhere on the screen by default, which would capture canvas pans.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="DependencyGraph" component={DependencyGraphScreen} />
      <Stack.Screen name="Goals" component={GoalsScreen} />
      <Stack.Screen name="QuestDetail" component={QuestDetailScreen} />
      <Stack.Screen name="Hideout" component={HideoutScreen} />
      <Stack.Screen name="Traders" component={TradersScreen} />
      <Stack.Screen name="MapView" component={MapViewScreen} />
      <Stack.Screen name="Bestiary" component={BestiaryScreen} />
      <Stack.Screen name="EnemyDetail" component={EnemyDetailScreen} />
      <Stack.Screen name="Farming" component={FarmingScreen} />
      <Stack.Screen name="FarmingGuide" component={FarmingGuideScreen} />
      <Stack.Screen name="SkillPlanner" component={SkillPlannerScreen} />
      <Stack.Screen name="GunBuilder" component={GunBuilderScreen} />
      <Stack.Screen name="Expeditions" component={ExpeditionsScreen} />
      <Stack.Screen name="ExpeditionEditor" component={ExpeditionEditorScreen} />
      <Stack.Screen name="Trials" component={TrialsScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Stack.Screen name="Notes" component={NotesScreen} />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DataSources" component={DataSourcesScreen} />
    </Stack.Navigator>
  );
}
