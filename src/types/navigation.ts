import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Items: { shouldFocusSearch?: boolean } | undefined;
  Keep: undefined;
  Quests: undefined;
  Maps: undefined;
};

/** Every parameter can arrive from a link, so screens treat the values as untrusted strings. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  ItemDetail: { itemId: string };
  DependencyGraph: { itemId: string };
  Goals: undefined;
  QuestDetail: { questId: string };
  Hideout: { stationId?: string; projectId?: string } | undefined;
  Traders: { traderId?: string; offerId?: string } | undefined;
  MapView: {
    mapId: string;
    pointId?: string;
    areaName?: string;
    questId?: string;
    itemId?: string;
    enemyId?: string;
    /** Comma-separated ids of the points of a farming route, in order. */
    routePointIds?: string;
  };
  Bestiary: undefined;
  EnemyDetail: { enemyId: string };
  Farming: undefined;
  FarmingGuide: { itemId: string };
  SkillPlanner: undefined;
  GunBuilder: { weaponId?: string } | undefined;
  Expeditions: undefined;
  ExpeditionEditor: { expeditionId?: string } | undefined;
  Trials: undefined;
  Leaderboard: undefined;
  Notes: undefined;
  NoteEditor: { noteId?: string; linkType?: string; linkId?: string } | undefined;
  Settings: undefined;
  DataSources: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
