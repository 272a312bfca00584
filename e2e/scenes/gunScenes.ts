import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { GunLoadout } from '@/types/weapon';

import { createProgress } from '../../tests/support/builders';
import type { ListScenes, Scene } from '../support/scene';
import { scrollToHeading } from '../support/scrollToHeading';
import { tapButton } from '../support/tapButton';

const FIXTURES = {
  sample: {
    rifle: {
      weaponId: 'journeyman_ii',
      attachments: { muzzle: 'ported_brake', magazine: 'casket_mag' },
    },
    fourSlots: {
      weaponId: 'halcyon_iv',
      attachments: {
        muzzle: 'coil_accelerator',
        grip: 'cord_wrapped_grip',
        magazine: 'banana_mag',
        stock: 'carbon_stock',
      },
    },
    inventory: { ported_brake: 1, coil_spring: 2, steel_ingot: 4 },
  },
  recorded: {
    rifle: {
      weaponId: 'renegade_ii',
      attachments: { muzzle: 'compensator_ii', magazine: 'extended_medium_mag_ii' },
    },
    fourSlots: {
      weaponId: 'bobcat_iv',
      attachments: {
        muzzle: 'compensator_iii',
        grip: 'angled_grip_iii',
        magazine: 'extended_light_mag_iii',
        stock: 'kinetic_converter',
      },
    },
    inventory: { compensator_ii: 1, medium_gun_parts: 2, steel_spring: 4 },
  },
};

const REFERENCE_NAMES = {
  'item:old_musket': { englishName: 'Old Musket', homonymIds: [] },
  'item:tin_silencer': { englishName: 'Tin Silencer', homonymIds: [] },
};

const AMPLIFIED_PATH = '/guns?weaponId=rattler_amplified_more_reload_drum_mag_incendiary_rounds';

const AMPLIFIED_SCENES: Scene[] = [
  { name: 'guns-amplified', path: AMPLIFIED_PATH },
  { name: 'guns-amplified-picker', path: AMPLIFIED_PATH, prepare: openPicker },
];

function openPicker(page: Page, t: TFunction) {
  return tapButton(page, t('guns.changeWeapon'));
}

async function searchWeapons(page: Page, t: TFunction, query: string) {
  await openPicker(page, t);
  // Focusing a field in a sheet that is still opening makes the browser scroll the sheet's container.
  await expect(page.getByRole('searchbox')).toBeInViewport({ ratio: 1 });
  await page.getByRole('searchbox').fill(query);
}

export const listGunScenes: ListScenes = (dataSource) => {
  const { rifle, fourSlots, inventory } = FIXTURES[dataSource];
  const removedAttachments = {
    ...rifle,
    attachments: { muzzle: 'tin_silencer', magazine: 'shell_tube' },
  };
  const removedWeapon = { ...rifle, weaponId: 'old_musket' };
  const builds = Object.entries({
    'Long lanes': rifle,
    'Close quarters': fourSlots,
    'Old faithful': removedWeapon,
  }).map(([name, content]) => ({ id: name, name, createdAt: '2026-11-01T12:00:00.000Z', content }));

  function createScene(name: string, draft: GunLoadout, prepare?: Scene['prepare']): Scene {
    const playerValues = {
      gunBuilds: { builds, draft },
      progress: createProgress({ inventory }),
      referenceNames: REFERENCE_NAMES,
    };
    return { name, path: '/guns', playerValues, prepare };
  }

  const dataScenes = [
    createScene('guns', rifle),
    createScene('guns-four-slots', fourSlots),
    createScene('guns-tracked', rifle, async (page, t) => {
      await tapButton(page, t('guns.parts.track'));
      await scrollToHeading(page, t('guns.parts.title'));
    }),
    createScene('guns-attachments', rifle, (page) => page.getByTestId('gun-slot-muzzle').tap()),
    createScene('guns-picker', rifle, openPicker),
  ];
  if (dataSource === 'recorded') return [...dataScenes, ...AMPLIFIED_SCENES];

  return [
    ...dataScenes,
    createScene('guns-picker-no-results', rifle, (page, t) => searchWeapons(page, t, 'zzzz')),
    createScene('guns-saved-builds', rifle, (page, t) => tapButton(page, t('builds.title'))),
    createScene('guns-removed-attachments', removedAttachments),
    createScene('guns-removed-weapon', removedWeapon),
    { ...createScene('guns-discard-dialog', rifle), path: '/guns?weaponId=bellringer_i' },
    { name: 'guns-empty', path: '/guns' },
    { name: 'guns-no-slots', path: '/guns?weaponId=daybreak_i' },
    { name: 'guns-loading', path: '/guns?source=delay', isLoading: true },
  ];
};
