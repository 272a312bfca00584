import { listItemSources, listItemUses } from './itemRelations';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createQuest,
  createRecipe,
} from '../../../tests/support/builders';
import { createDoneQuests } from '../../../tests/support/quests';
import { buildKeepContext } from '../keep/keepContext';

const METAL = createItem('metal');
const METAL_COST = createIngredients({ metal: 2 });

function listMetalUses({ items = [], quests = [], progress = {} }) {
  const catalog = createCatalog({ items: [METAL, ...items], quests });
  return listItemUses(METAL, buildKeepContext(catalog, createProgress(progress)));
}

describe('listItemUses', () => {
  it('lists a quest once when its cost names the item twice', () => {
    const quests = [createQuest('errand', { requiredItems: [...METAL_COST, ...METAL_COST] })];

    expect(listMetalUses({ quests })).toMatchObject([{ kind: 'requirement', quantity: 4 }]);
  });

  it('lists a done quest as inactive', () => {
    const quests = [createQuest('errand', { requiredItems: METAL_COST })];
    const progress = { quests: createDoneQuests('errand') };

    expect(listMetalUses({ quests, progress })).toMatchObject([{ kind: 'inactive', quantity: 2 }]);
  });

  it('lists a tracked craft only as a requirement', () => {
    const items = [createItem('gear', { recipe: createRecipe({ metal: 2 }) })];
    const progress = { goals: [{ kind: 'craft', refId: 'gear', quantity: 3 }] };

    expect(listMetalUses({ items, progress })).toMatchObject([
      { kind: 'requirement', quantity: 6 },
    ]);
  });

  it('lists an upgrade once when two tiers lead to it', () => {
    const upgrades = [{ toItemId: 'gun_both', cost: METAL_COST }];
    const items = [
      createItem('gun_drum', { upgrades }),
      createItem('gun_scope', { upgrades }),
      createItem('gun_both'),
    ];

    expect(listMetalUses({ items })).toMatchObject([{ otherItem: { id: 'gun_both' } }]);
  });
});

describe('listItemSources', () => {
  it('sums the regular and optional rewards of a quest', () => {
    const quests = [createQuest('errand', { rewards: METAL_COST, optionalRewards: METAL_COST })];

    expect(listItemSources(METAL, createCatalog({ items: [METAL], quests }))).toMatchObject([
      { kind: 'questReward', quantity: 4 },
    ]);
  });

  it('lists the largest yield first', () => {
    const sources = [1, 10, 2].map((quantity) =>
      createItem(`source_${quantity}`, { recycle: createIngredients({ metal: quantity }) }),
    );

    const relations = listItemSources(METAL, createCatalog({ items: [METAL, ...sources] }));

    expect(relations.map(({ quantity }) => quantity)).toEqual([10, 2, 1]);
  });
});
