import { expeditionPersistence } from '../expeditionStore';
import { gunBuildPersistence } from '../gunBuildStore';
import { mapFilterPersistence } from '../mapFilterStore';
import { noteDraftPersistence } from '../noteDraftStore';
import { notePersistence } from '../noteStore';
import { progressPersistence } from '../progressStore';
import { referenceNamePersistence } from '../referenceNameStore';
import { settingsPersistence } from '../settingsStore';
import { skillBuildPersistence } from '../skillBuildStore';
import { trialPersistence } from '../trialStore';
import type { Persistence } from './persistence';

/** Every store that "Clear my data" resets, in reset order. */
export const PLAYER_PERSISTENCES: Persistence[] = [
  progressPersistence,
  skillBuildPersistence,
  gunBuildPersistence,
  expeditionPersistence,
  trialPersistence,
  notePersistence,
  noteDraftPersistence,
  mapFilterPersistence,
  settingsPersistence,
  // Last, because a change to any other store records the names that are still referenced.
  referenceNamePersistence,
];
