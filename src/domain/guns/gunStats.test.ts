import type { StatModifier } from '@/types/weapon';

import {
  computeBaseStats,
  computeRelativeStats,
  computeWeight,
  omitComputedEffects,
} from './gunStats';
import { createItem } from '../../../tests/support/builders';
import { createAttachment, createModifier, createWeapon } from '../../../tests/support/gunBuilders';

function createAttachments(modifiers: StatModifier[]) {
  return modifiers.map((modifier, index) =>
    createAttachment(`part_${index}`, { modifiers: [modifier] }),
  );
}

describe('computeBaseStats', () => {
  it.each([
    ['adds a flat modifier', [createModifier('magazineSize', 8, { unit: 'flat' })], 28],
    ['applies a percentage to the base value', [createModifier('magazineSize', 25)], 25],
    [
      'sums percentages',
      [createModifier('magazineSize', 50), createModifier('magazineSize', 50)],
      40,
    ],
    [
      'applies a percentage after a flat modifier',
      [createModifier('magazineSize', 50), createModifier('magazineSize', 10, { unit: 'flat' })],
      45,
    ],
    ['rounds a magazine to whole rounds', [createModifier('magazineSize', 12)], 22],
    ['ignores the modifier of another stat', [createModifier('fireRate', 15)], 20],
  ])('%s', (_, modifiers, expectedValue) => {
    expect(computeBaseStats(createWeapon('rifle'), createAttachments(modifiers))).toContainEqual({
      statId: 'magazineSize',
      baseValue: 20,
      value: expectedValue,
      change: expectedValue - 20,
    });
  });

  it('omits damage for a weapon without a damage figure', () => {
    const launcher = createWeapon('launcher', { stats: { magazineSize: 1, fireRate: 40 } });

    expect(computeBaseStats(launcher, []).map(({ statId }) => statId)).toEqual([
      'magazineSize',
      'fireRate',
    ]);
  });
});

describe('computeRelativeStats', () => {
  const createRecoil = (amount: number) =>
    createModifier('recoil', amount, { isBenefit: amount < 0 });

  it.each([
    ['sums the modifiers of one stat', [-20, -15], [createRecoil(-35)]],
    ['reports a drawback that outweighs a benefit', [-20, 50], [createRecoil(30)]],
    ['reports a benefit that outweighs a drawback', [15, -40], [createRecoil(-25)]],
    ['omits modifiers that sum to 0', [-20, 20], []],
  ])('%s', (_, amounts, expectedStats) => {
    expect(computeRelativeStats(createAttachments(amounts.map(createRecoil)))).toEqual(
      expectedStats,
    );
  });

  it('omits a stat that has a base value', () => {
    expect(computeRelativeStats(createAttachments([createModifier('fireRate', 15)]))).toEqual([]);
  });

  it('lists benefits first', () => {
    const stats = computeRelativeStats(
      createAttachments([createRecoil(10), createModifier('noise', -20)]),
    );

    expect(stats.map(({ statId }) => statId)).toEqual(['noise', 'recoil']);
  });
});

describe('computeWeight', () => {
  const grip = createAttachment('grip', { item: createItem('grip', { weightKg: 0.2 }) });

  it('adds the attachments without floating-point residue', () => {
    const weapon = createWeapon('rifle', { item: createItem('rifle', { weightKg: 2.1 }) });

    expect(computeWeight(weapon, [grip])).toEqual({ baseValue: 2.1, value: 2.3, change: 0.2 });
  });

  it('returns undefined for a weapon with an unlisted weight', () => {
    expect(computeWeight(createWeapon('rifle'), [grip])).toBeUndefined();
  });
});

describe('omitComputedEffects', () => {
  it('keeps only the effects that are not computed', () => {
    const effects = { Damage: 6, 'Fire Rate': 66.7, 'Magazine Size': 20, Range: 44 };

    expect(omitComputedEffects(effects)).toEqual({ Range: 44 });
  });
});
