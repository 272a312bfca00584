import { buildLootTable, indexEnemyDrops } from './enemyDrops';
import { createItem } from '../../../tests/support/builders';
import { createEnemy } from '../../../tests/support/farming';
import { buildItemIndex } from '../items/itemIndex';

const itemIndex = buildItemIndex([
  createItem('alloy', { sellValue: 200 }),
  createItem('cell', { name: { en: 'Power Cell' }, sellValue: 3000 }),
]);

describe('buildLootTable', () => {
  const alloy = { itemId: 'alloy', englishName: 'Alloy' };
  const cell = { itemId: 'cell', englishName: 'Power Cell' };

  it.each([
    ['orders by sell value without chances', [alloy, cell], ['cell', 'alloy']],
    [
      'orders by chance',
      [
        { ...cell, chance: 0.1 },
        { ...alloy, chance: 0.9 },
      ],
      ['alloy', 'cell'],
    ],
    ['joins an unknown id by English name', [{ ...cell, itemId: 'part' }], ['cell']],
    ['lists an item once', [cell, { ...cell, itemId: 'part' }], ['cell']],
    ['retains a drop outside the catalog', [{ itemId: 'new', englishName: 'New' }], [undefined]],
  ])('%s', (_title, loot, expectedIds) => {
    const rows = buildLootTable(createEnemy('wasp', [], { loot }), itemIndex);

    expect(rows.map(({ item }) => item?.id)).toEqual(expectedIds);
  });
});

describe('indexEnemyDrops', () => {
  it('lists the weakest enemy first without chances', () => {
    const enemies = [
      createEnemy('unrated', ['alloy']),
      createEnemy('queen', ['alloy'], { toughness: 'boss' }),
      createEnemy('tick', ['alloy'], { toughness: 'fragile' }),
    ];

    const drops = indexEnemyDrops(enemies, itemIndex).get('alloy');

    expect(drops?.map(({ enemy }) => enemy.id)).toEqual(['tick', 'queen', 'unrated']);
  });

  it('lists the enemy with the highest chance first', () => {
    const enemies = [0.2, 0.8].map((chance, index) =>
      createEnemy(`enemy${index}`, [], { loot: [{ itemId: 'alloy', englishName: '', chance }] }),
    );

    const drops = indexEnemyDrops(enemies, itemIndex).get('alloy');

    expect(drops?.map(({ enemy }) => enemy.id)).toEqual(['enemy1', 'enemy0']);
  });
});
