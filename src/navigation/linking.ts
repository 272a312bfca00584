import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { RootStackParams } from '@/types/navigation';

/** Gives each query parameter one string value; a repeated one would reach a screen as an array. */
function normalizeQuery(path: string): string {
  return path.replace(/\?(.*)/, (_, query: string) => {
    const valuesByName = new Map(new URLSearchParams(query));
    return `?${new URLSearchParams([...valuesByName])}`;
  });
}

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['keepsack://'],
  getStateFromPath: (path, options) => getStateFromPath(normalizeQuery(path), options),
  config: {
    // Puts the tabs below a linked screen, so that Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Items: 'items', Keep: 'keep', Quests: 'quests', Maps: 'maps' } },
      ItemDetail: 'items/:itemId',
      DependencyGraph: 'items/:itemId/graph',
      Goals: 'goals',
      QuestDetail: 'quests/:questId',
      Hideout: 'hideout',
      Traders: 'traders',
      MapView: 'maps/:mapId',
      Bestiary: 'bestiary',
      EnemyDetail: 'bestiary/:enemyId',
      Farming: 'farming',
      FarmingGuide: 'farming/:itemId',
      SkillPlanner: 'skills',
      GunBuilder: 'guns',
      Expeditions: 'expeditions',
      ExpeditionEditor: 'expeditions/edit',
      Trials: 'trials',
      Leaderboard: 'leaderboard',
      Notes: 'notes',
      NoteEditor: 'notes/edit',
      Settings: 'settings',
      DataSources: 'settings/sources',
    },
  },
};
