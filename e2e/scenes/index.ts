import { listBestiaryScenes } from './bestiaryScenes';
import { listCoreScenes } from './coreScenes';
import { listExpeditionScenes } from './expeditionScenes';
import { listFarmingScenes } from './farmingScenes';
import { listFaultScenes } from './faultScenes';
import { listGunScenes } from './gunScenes';
import { listHideoutScenes } from './hideoutScenes';
import { listMapScenes } from './mapScenes';
import { listNoteScenes } from './noteScenes';
import { listQuestScenes } from './questScenes';
import { listSettingsScenes } from './settingsScenes';
import { listSkillScenes } from './skillScenes';
import { listTraderScenes } from './traderScenes';
import { listTrialScenes } from './trialScenes';
import type { ListScenes } from '../support/scene';

const SECTIONS = [
  listBestiaryScenes,
  listCoreScenes,
  listExpeditionScenes,
  listFarmingScenes,
  listFaultScenes,
  listGunScenes,
  listHideoutScenes,
  listMapScenes,
  listNoteScenes,
  listQuestScenes,
  listSettingsScenes,
  listSkillScenes,
  listTraderScenes,
  listTrialScenes,
];

export const listScenes: ListScenes = (dataSource) =>
  SECTIONS.flatMap((listSectionScenes) => listSectionScenes(dataSource));
