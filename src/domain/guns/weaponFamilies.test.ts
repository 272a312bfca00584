import { groupWeaponFamilies, parseWeaponName } from './weaponFamilies';
import { createWeapon } from '../../../tests/support/gunBuilders';

it.each([
  ['Il Toro IV', { title: 'Il Toro IV', familyName: 'Il Toro', tierNumeral: 'IV' }],
  ['叛逆 II', { title: '叛逆 II', familyName: '叛逆', tierNumeral: 'II' }],
  ['Jupiter', { title: 'Jupiter', familyName: 'Jupiter' }],
  [
    'Amplified Rifle · Scoped + Drum',
    { title: 'Amplified Rifle', familyName: 'Amplified Rifle', perkNames: 'Scoped + Drum' },
  ],
])('parses the name "%s"', (name, expectedParts) => {
  expect(parseWeaponName(name)).toEqual(expectedParts);
});

describe('groupWeaponFamilies', () => {
  const amplified = createWeapon('rifle_amplified', { familyId: 'rifle', tier: undefined });
  const firstTier = createWeapon('rifle_i', { familyId: 'rifle', tier: 1 });
  const secondTier = createWeapon('rifle_ii', { familyId: 'rifle', tier: 2 });

  it('separates the ascending tiers from the amplified variants', () => {
    expect(groupWeaponFamilies([amplified, secondTier, firstTier])).toEqual([
      {
        id: 'rifle',
        baseWeapon: firstTier,
        tiers: [firstTier, secondTier],
        amplifiedVariants: [amplified],
      },
    ]);
  });

  it('orders families by their first weapon', () => {
    const families = groupWeaponFamilies([secondTier, createWeapon('pistol'), firstTier]);

    expect(families.map(({ id }) => id)).toEqual(['rifle', 'pistol']);
  });
});
