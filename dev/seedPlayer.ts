import { HOUR_MS } from '@/constants/time';
import { EMPTY_PROGRESS } from '@/domain/progress';
import { completePrerequisiteQuests, setObjectiveCount } from '@/domain/quests/questActions';
import { buildQuestGraph } from '@/domain/quests/questGraph';
import { getTrialSchedule } from '@/domain/trials/trialSchedule';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import type { BuildStore } from '@/stores/createBuildStore';
import { useExpeditionStore } from '@/stores/expeditionStore';
import { gunBuildStore } from '@/stores/gunBuildStore';
import { useNoteStore } from '@/stores/noteStore';
import { createPlayerData } from '@/stores/persistence/playerData';
import { updateProgress } from '@/stores/progressStore';
import { skillBuildStore } from '@/stores/skillBuildStore';
import { reportStorageFault } from '@/stores/storageFaultStore';
import { saveTrialCount } from '@/stores/trialStore';
import type { PlayerProgress } from '@/types/progress';

import {
  ACTIVE_QUEST_SEEDS,
  type BuildSeed,
  EXPEDITION_SEEDS,
  GUN_BUILD_SEEDS,
  NOTE_SEEDS,
  PROGRESS_SEED,
  SKILL_BUILD_SEEDS,
  TRIAL_COMPLETION_SEEDS,
} from './midGamePlayer';
import { SAMPLE_QUESTS } from './sample/quests';
import { createSampleTrials } from './sample/trials';

function getPastDate(ageHours: number): string {
  return new Date(Date.now() - ageHours * HOUR_MS).toISOString();
}

function createSeedProgress(): PlayerProgress {
  const graph = buildQuestGraph(SAMPLE_QUESTS);
  let progress = { ...EMPTY_PROGRESS, ...PROGRESS_SEED };
  for (const quest of SAMPLE_QUESTS) {
    const objectiveCounts = ACTIVE_QUEST_SEEDS[quest.id];
    if (!objectiveCounts) continue;
    progress = completePrerequisiteQuests(progress, quest.id, graph);
    for (const [index, objective] of quest.objectives.entries()) {
      progress = setObjectiveCount(progress, quest.id, objective, objectiveCounts[index] ?? 0);
    }
  }
  return progress;
}

function seedBuilds<Content>(buildStore: BuildStore<Content>, seeds: BuildSeed<Content>[]): void {
  const builds = seeds.map(({ ageHours, ...fields }, index) => ({
    ...fields,
    id: `seed-${index}`,
    createdAt: getPastDate(ageHours),
  }));
  buildStore.library.setState({ builds });
  if (builds[0]) buildStore.loadBuild(builds[0]);
}

function seedNotes(): void {
  const records = NOTE_SEEDS.map(({ ageHours, ...content }, index) => ({
    ...content,
    id: `seed-${index}`,
    createdAt: getPastDate(ageHours),
    updatedAt: getPastDate(ageHours),
  }));
  useNoteStore.setState({ records });
}

function seedExpeditions(): void {
  const records = EXPEDITION_SEEDS.map(({ ageHours, ...fields }, index) => ({
    ...fields,
    id: `seed-${index}`,
    date: getPastDate(ageHours),
  }));
  useExpeditionStore.setState({ records });
}

function seedTrialProgress(): void {
  const schedule = getTrialSchedule(createSampleTrials(Date.now()), Date.now());
  if (schedule.status !== 'active') return;
  for (const [index, trial] of schedule.currentWeek.trials.entries()) {
    const count = Math.floor(trial.target * (TRIAL_COMPLETION_SEEDS[index] ?? 0));
    saveTrialCount(schedule.currentWeek, trial, count);
  }
}

/** Replaces the records in the hydrated stores with a mid-game player's. Settings are unchanged. */
export function seedPlayer(): void {
  updateProgress(createSeedProgress);
  seedBuilds(skillBuildStore, SKILL_BUILD_SEEDS);
  seedBuilds(gunBuildStore, GUN_BUILD_SEEDS);
  seedNotes();
  seedExpeditions();
  seedTrialProgress();
}

/** Writes the mid-game player to `storage`, before the app mounts. */
export async function seedPlayerStorage(storage: KeyValueStorage): Promise<void> {
  const playerData = createPlayerData(storage, reportStorageFault);
  await playerData.hydrateStores();
  seedPlayer();
  await playerData.flushWrites();
  playerData.disconnectStores();
}
