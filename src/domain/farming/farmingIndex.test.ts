import type { Item } from '@/types/item';
import type { Trader } from '@/types/trader';

import { findPrimarySource } from './farmingIndex';
import {
  createIngredients,
  createItem,
  createQuest,
  createRecipe,
} from '../../../tests/support/builders';
import { createEnemy, createFarmingIndex } from '../../../tests/support/farming';

type Datasets = Parameters<typeof createFarmingIndex>[0];

const oneGear = createIngredients({ gear: 1 });
const quests = [createQuest('delivery', { requiredItems: oneGear })];
const rewardItems = [{ itemId: 'gear', englishName: 'gear', quantity: 1 }];
const trader: Trader = {
  id: 'trader',
  name: 'Trader',
  isRotating: false,
  offers: [{ id: 'offer', kind: 'buy', costItems: [], rewardItems }],
};

it.each<[string | undefined, string, Partial<Item>, Datasets]>([
  ['quest', 'a quest item', { isQuestItem: true }, { quests }],
  ['lootZone', 'an item with a loot zone', { lootZones: ['Industrial'] }, {}],
  [
    'enemy',
    'a dropped machine part',
    { lootZones: ['ARC'] },
    { enemies: [createEnemy('wasp', ['gear'])] },
  ],
  [
    'craft',
    'an item with a recipe',
    { recipe: createRecipe({ bolt: 1 }) },
    { items: [createItem('bolt')] },
  ],
  ['recycle', 'a recycle yield', {}, { items: [createItem('motor', { recycle: oneGear })] }],
  ['trader', 'an offered item', {}, { traders: [trader] }],
  ['reward', 'a quest reward', {}, { quests: [createQuest('errand', { rewards: oneGear })] }],
  [undefined, 'an ordinary item that a quest only consumes', {}, { quests }],
])('finds the source %s for %s', (expectedKind, _title, fields, datasets) => {
  const item = createItem('gear', fields);
  const index = createFarmingIndex({ ...datasets, items: [item, ...(datasets.items ?? [])] });

  expect(findPrimarySource(item, index)).toBe(expectedKind);
});
