import type { Expedition } from '@/types/expedition';
import type { NoteContent } from '@/types/note';
import type { PlayerProgress } from '@/types/progress';
import type { SkillBuild } from '@/types/skill';
import type { GunLoadout } from '@/types/weapon';

/** Times are relative to the moment of seeding, so the records are recent on any day. */
type WithAge<T> = T & { ageHours: number };

export type BuildSeed<Content> = WithAge<{ name: string; content: Content }>;

export const PROGRESS_SEED: Omit<PlayerProgress, 'quests' | 'overrides'> = {
  demandScope: 'tracked',
  builtLevels: { armory: 1, foundry: 2, clinic: 1, outfitter: 1, munitions_lab: 1, storeroom: 3 },
  projects: { the_night_ferry: { donePhases: [1], isSkipped: false } },
  goals: [
    { kind: 'hideout', refId: 'armory', targetLevel: 2 },
    { kind: 'hideout', refId: 'clinic', targetLevel: 2 },
    { kind: 'project', refId: 'the_night_ferry', phase: 2 },
    { kind: 'craft', refId: 'mongrel_iii', quantity: 1 },
  ],
  inventory: {
    scrap_metal: 86,
    copper_wire: 14,
    rags: 31,
    steel_ingot: 5,
    masonry_drill: 1,
    gear_assembly: 4,
    skitter_leg: 3,
    coil_spring: 8,
    drip_stand: 1,
    sterile_gauze: 2,
    feverleaf: 5,
    axle_grease: 3,
    field_poppy: 3,
    cracked_solar_panel: 1,
    mongrel_ii: 1,
  },
};

/** The active quests, with a count for each objective in order. Their prerequisites are done. */
export const ACTIVE_QUEST_SEEDS: Record<string, number[]> = {
  red_fields: [1, 3],
  sun_trap: [1, 2, 1],
  mind_the_gap: [1, 2, 0],
};

/** The completed fraction of each of the week's trials, in order. */
export const TRIAL_COMPLETION_SEEDS = [1, 0.5, 1];

export const SKILL_BUILD_SEEDS: BuildSeed<SkillBuild>[] = [
  {
    name: 'Quiet looter',
    ageHours: 30,
    content: {
      bonusPoints: 0,
      ranks: {
        keen_eye: 1,
        rummager: 5,
        magpie: 5,
        scrapper: 1,
        forager: 3,
        light_feet: 1,
        courier: 5,
        wader: 2,
        no_tracks: 1,
        shadow: 1,
        cat_landing: 4,
        thick_skin: 1,
        porter: 5,
        quick_wrap: 3,
      },
    },
  },
  {
    name: 'Squad tank',
    ageHours: 200,
    content: {
      bonusPoints: 0,
      ranks: {
        thick_skin: 1,
        porter: 5,
        quick_wrap: 5,
        iron_grip: 1,
        hearty_appetite: 4,
        last_stand: 1,
        fast_charge: 5,
        squad_medic: 5,
        immovable: 1,
        light_feet: 1,
        courier: 3,
      },
    },
  },
];

export const GUN_BUILD_SEEDS: BuildSeed<GunLoadout>[] = [
  {
    name: 'Everyday Mongrel',
    ageHours: 26,
    content: {
      weaponId: 'mongrel_iii',
      attachments: { muzzle: 'slotted_brake', grip: 'canted_grip', magazine: 'banana_mag' },
    },
  },
  {
    name: 'Metro sweeper',
    ageHours: 120,
    content: {
      weaponId: 'chatterbox_ii',
      attachments: { muzzle: 'baffled_suppressor', magazine: 'stick_mag', stock: 'wire_stock' },
    },
  },
];

export const NOTE_SEEDS: WithAge<NoteContent>[] = [
  {
    title: 'Docks loop, 12 minutes',
    body: 'Container Yard first, then the top floor of the Customs House. Skip the Toll Bridge if there is any shooting.',
    linkType: 'map',
    linkId: 'harrow_docks',
    ageHours: 3,
  },
  {
    title: 'Sidestep the Mauler',
    body: 'Wait for the charge, step aside and empty a magazine into the rear plate. Never fight it in a corridor.',
    linkType: 'enemy',
    linkId: 'mauler',
    ageHours: 28,
  },
  {
    title: 'Stop selling these',
    body: 'Four for the Armory and six more for the ferry.',
    linkType: 'item',
    linkId: 'gear_assembly',
    ageHours: 75,
  },
  {
    title: 'Friday squad night',
    body: 'Bring spare shield batteries. Mika still needs the solar field, so start at the Array.',
    ageHours: 130,
  },
];

export const EXPEDITION_SEEDS: WithAge<Omit<Expedition, 'id' | 'date'>>[] = [
  { ageHours: 1, mapId: 'harrow_docks', outcome: 'extracted', lootValue: 23_400, notes: '' },
  { ageHours: 2.3, mapId: 'sunken_metro', outcome: 'died', lootValue: 12_400, notes: 'Mauler' },
  { ageHours: 9.2, mapId: 'meridian_array', outcome: 'extracted', lootValue: 31_750, notes: '' },
  {
    ageHours: 10.1,
    mapId: 'cinder_flats',
    outcome: 'extracted',
    lootValue: 9800,
    notes: 'Poppies',
  },
  { ageHours: 33.4, mapId: 'glasswood', outcome: 'extracted', lootValue: 18_200, notes: '' },
  { ageHours: 34.6, mapId: 'frostline_quarry', outcome: 'died', lootValue: 27_900, notes: '' },
  { ageHours: 57.8, mapId: 'harrow_docks', outcome: 'extracted', lootValue: 41_200, notes: 'Safe' },
  { ageHours: 81.5, mapId: 'sunken_metro', outcome: 'extracted', lootValue: 15_600, notes: '' },
  { ageHours: 105.9, mapId: 'cinder_flats', outcome: 'died', lootValue: 4300, notes: 'Ambushed' },
  { ageHours: 130.2, mapId: 'glasswood', outcome: 'extracted', lootValue: 21_050, notes: '' },
  { ageHours: 153.7, mapId: 'cinder_flats', outcome: 'extracted', lootValue: 11_900, notes: '' },
];
