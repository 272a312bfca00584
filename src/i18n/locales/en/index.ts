import { bestiary } from './bestiary';
import { builds } from './builds';
import { common } from './common';
import { expeditions } from './expeditions';
import { farming } from './farming';
import { goals } from './goals';
import { graph } from './graph';
import { guns } from './guns';
import { hideout } from './hideout';
import { home } from './home';
import { itemDetail } from './itemDetail';
import { items } from './items';
import { keep } from './keep';
import { leaderboard } from './leaderboard';
import { maps } from './maps';
import { notes } from './notes';
import { purchase } from './purchase';
import { quests } from './quests';
import { settings } from './settings';
import { skills } from './skills';
import { sync } from './sync';
import { terms } from './terms';
import { traders } from './traders';
import { trials } from './trials';

export const en = {
  bestiary,
  builds,
  common,
  expeditions,
  farming,
  goals,
  graph,
  guns,
  hideout,
  home,
  itemDetail,
  items,
  keep,
  leaderboard,
  maps,
  notes,
  purchase,
  quests,
  settings,
  skills,
  sync,
  terms,
  traders,
  trials,
} as const;
