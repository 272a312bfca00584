import type { BossStrategy } from '@/types/enemy';

/** By enemy id. Each phase and tip names a sentence under the translation key `bestiary.advice`. */
export const BOSS_STRATEGIES = new Map<string, BossStrategy>([
  [
    'queen',
    {
      patch: '2.9',
      phases: ['attack legs first', 'hit core during laser', 'move away from mortars'],
      tips: ['guards harvester', 'avoid close range'],
      gearItemIds: ['jupiter', 'hullcracker_i', 'equalizer', 'anvil_i'],
    },
  ],
  [
    'matriarch',
    {
      patch: '2.9',
      phases: ['attack legs first', 'wait out shield', 'break faceplates'],
      tips: ['has own condition', 'cloak against missiles', 'expect gas and flashbangs'],
      gearItemIds: ['jupiter', 'hullcracker_i', 'aphelion', 'photoelectric_cloak'],
    },
  ],
  [
    'turbine',
    {
      patch: '2.9',
      phases: ['take cover from lightning', 'watch for mines', 'hit tanks after landing'],
      tips: ['reload before landing'],
      gearItemIds: ['jupiter', 'equalizer', 'bettina_i', 'anvil_i'],
    },
  ],
  [
    'bully',
    {
      patch: '2.9',
      phases: ['take cover from cluster bombs', 'break leg joints', 'hit open head'],
      tips: ['cannot be outrun', 'interrupt with showstopper'],
      gearItemIds: ['hullcracker_i', 'rascal_i', 'bettina_i', 'showstopper'],
    },
  ],
]);
