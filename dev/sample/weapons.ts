import { z } from 'zod';

import type { Item } from '@/types/item';
import type { Attachment, StatModifier, Weapon } from '@/types/weapon';

import weaponData from './data/weapons.json';
import { SAMPLE_ITEMS } from './items';

const TIER_SUFFIXES = ['i', 'ii', 'iii', 'iv'];

/** The modifier behind each label of an attachment item's displayed stats. */
const MODIFIER_RULES_BY_LABEL = new Map([
  ['Aim Speed', { statId: 'adsSpeed', isIncreaseBenefit: true }],
  ['Damage', { statId: 'damage', isIncreaseBenefit: true }],
  ['Extra Rounds', { statId: 'magazineSize', isIncreaseBenefit: true }],
  ['Noise', { statId: 'noise', isIncreaseBenefit: false }],
  ['Range', { statId: 'distanceUntilFalloff', isIncreaseBenefit: true }],
  ['Recoil', { statId: 'verticalRecoil', isIncreaseBenefit: false }],
  ['Reload Speed', { statId: 'reloadSpeed', isIncreaseBenefit: true }],
  ['Spread', { statId: 'baseDispersion', isIncreaseBenefit: false }],
]);

const weaponDataSchema = z.strictObject({
  attachmentSets: z.record(z.string(), z.array(z.string())),
  families: z.array(
    z.strictObject({
      id: z.string(),
      /** The stats of the first tier. */
      stats: z.strictObject({
        damage: z.number().optional(),
        magazineSize: z.int(),
        fireRate: z.number(),
      }),
      magazineSizePerTier: z.int().default(0),
      armorMultiplier: z.number().optional(),
      /** A key of `attachmentSets` by slot id. */
      slots: z.record(z.string(), z.string()),
    }),
  ),
});

const { attachmentSets, families } = weaponDataSchema.parse(weaponData);

function findAmmoItemId(familyId: string): string | undefined {
  const ammoName = SAMPLE_ITEMS.find(({ id }) => id === `${familyId}_i`)?.stats['Ammo Type'];
  return SAMPLE_ITEMS.find(({ name }) => name.en === ammoName)?.id;
}

function createModifiers({ stats }: Item): StatModifier[] {
  return Object.entries(stats).flatMap(([label, value]) => {
    const rule = MODIFIER_RULES_BY_LABEL.get(label);
    if (!rule) return [];
    const amount = Number.parseFloat(String(value));
    return {
      statId: rule.statId,
      amount,
      unit: String(value).endsWith('%') ? 'percent' : 'flat',
      isBenefit: rule.isIncreaseBenefit ? amount > 0 : amount < 0,
    };
  });
}

export const SAMPLE_WEAPONS: Weapon[] = families.flatMap((family) =>
  TIER_SUFFIXES.map((suffix, tierIndex) => ({
    id: `${family.id}_${suffix}`,
    familyId: family.id,
    tier: tierIndex + 1,
    stats: {
      ...family.stats,
      magazineSize: family.stats.magazineSize + tierIndex * family.magazineSizePerTier,
    },
    armorMultiplier: family.armorMultiplier,
    ammoItemId: findAmmoItemId(family.id),
    slots: Object.entries(family.slots).map(([id, setName]) => ({
      id,
      attachmentIds: attachmentSets[setName] ?? [],
    })),
  })),
);

export const SAMPLE_ATTACHMENTS: Attachment[] = SAMPLE_ITEMS.filter(
  ({ category }) => category === 'Modification',
).map((item) => ({ id: item.id, modifiers: createModifiers(item) }));
