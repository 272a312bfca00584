import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

const BASE = { physicalDamage: 10, fireRate: 500, clipSize: 16 };

function createWireWeapon(mechanics: object = {}, id = 'rifle_i') {
  return { id, mechanics: { weapon: { base: BASE, ...mechanics } } };
}

function fetchWeapons(items: object[]) {
  return createStubbedGameData(() => ({ body: JSON.stringify({ items }) })).fetchWeapons();
}

it.each([
  [
    'multiplies damage by the projectile count',
    { base: { ...BASE, projectilesPerShot: 9 } },
    { damage: 90 },
  ],
  [
    'maps a damage of 0 to no figure',
    { base: { ...BASE, physicalDamage: 0 } },
    { damage: undefined },
  ],
  ["adds the tier's clip size", { modifiers: { clipSize: -4 } }, { magazineSize: 12 }],
  [
    'adds a fire rate modifier in rpm',
    { modifiers: { fireRate: 30 }, fireRateModifier: 'rpm' },
    { fireRate: 530 },
  ],
  [
    'applies any other fire rate modifier as a fraction',
    { modifiers: { fireRate: 0.3 } },
    { fireRate: 650 },
  ],
  [
    'applies an additive perk',
    { perks: [{ ops: [{ stat: 'clipSize', add: 40 }] }] },
    { magazineSize: 56 },
  ],
  [
    'applies a multiplicative perk',
    { perks: [{ ops: [{ stat: 'physicalDamage', multiply: 0.3 }] }] },
    { damage: 3 },
  ],
  [
    'applies a perk after the tier',
    {
      modifiers: { fireRate: 100 },
      fireRateModifier: 'rpm',
      perks: [{ ops: [{ stat: 'fireRate', addMultiply: 0.8 }] }],
    },
    { fireRate: 480 },
  ],
])('%s', async (_, mechanics, expectedStats) => {
  const { records } = await fetchWeapons([createWireWeapon(mechanics)]);

  expect(records[0].stats).toEqual({
    damage: 10,
    magazineSize: 16,
    fireRate: 500,
    ...expectedStats,
  });
});

it.each(['long_rifle', 'long_rifle_iv', 'long_rifle_amplified', 'long_rifle_amplified_x_rounds'])(
  'derives the family of %s',
  async (id) => {
    const { records } = await fetchWeapons([createWireWeapon({}, id)]);

    expect(records[0].familyId).toBe('long_rifle');
  },
);

it('does not count other items as invalid weapons', async () => {
  const { invalidRecordIds } = await fetchWeapons([
    createWireWeapon(),
    { id: 'metal' },
    { id: 'wire', mechanics: {} },
  ]);

  expect(invalidRecordIds).toEqual([]);
});

it('reports a weapon with malformed mechanics as invalid', async () => {
  const { invalidRecordIds } = await fetchWeapons([
    createWireWeapon(),
    createWireWeapon({ base: null }, 'pistol_i'),
  ]);

  expect(invalidRecordIds).toEqual(['pistol_i']);
});
