import { createIngredients } from '../../../../tests/support/builders';
import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

function createStep(id: string, fields = {}) {
  return { type: 'step', id, index: 0, ...fields };
}

const WIRE_QUEST = {
  id: 'q1',
  name: { en: 'First' },
  trader: 'Tian Wen',
  objectives: [{ en: 'Search' }],
  objectiveTree: createStep('a'),
  previousQuestIds: [],
};

function fetchWireQuests(quests: object) {
  return createStubbedGameData(() => ({ body: JSON.stringify({ quests }) })).fetchQuests();
}

async function fetchQuest(fields: object) {
  return (await fetchWireQuests({ q1: { ...WIRE_QUEST, ...fields } })).records[0];
}

it.each([
  ['the prerequisites', { previousQuestIds: ['q0'] }, { prerequisiteIds: ['q0'] }],
  ['a misspelled map id', { map: ['riven_tide'] }, { mapIds: ['riven_tides'] }],
  ['a former trader name', { trader: 'Ermal' }, { trader: { id: 'cassio', name: 'Cassio' } }],
  ['0 XP as unlisted', { xp: 0 }, { xp: undefined }],
  [
    'the required items',
    { requiredItemIds: createIngredients({ wires: 3 }) },
    { requiredItems: createIngredients({ wires: 3 }) },
  ],
  ['null lists as empty', { map: null, rewardItemIds: null }, { mapIds: [], rewards: [] }],
])('maps %s', async (_, fields, expected) => {
  expect(await fetchQuest(fields)).toMatchObject(expected);
});

it('maps a step to an objective', async () => {
  const objectiveTree = createStep('a', {
    amount: 10_000,
    optional: true,
    items: [{ itemId: 'wires' }],
  });

  expect((await fetchQuest({ objectiveTree })).objectives).toEqual([
    { id: 'a', text: { en: 'Search' }, target: 10_000, isOptional: true, itemIds: ['wires'] },
  ]);
});

it('assigns the steps of a sequence inside a choice to one option', async () => {
  const sequence = { type: 'sequence', id: 'pair', children: [createStep('a'), createStep('b')] };
  const objectiveTree = {
    type: 'count',
    id: 'root',
    need: 2,
    children: [sequence, createStep('c')],
  };

  const { objectives } = await fetchQuest({ objectiveTree });

  expect(objectives.map(({ choice }) => choice)).toEqual(
    ['pair', 'pair', 'c'].map((optionId) => ({ groupId: 'root', requiredCount: 2, optionId })),
  );
});

it('drops a step whose index has no text', async () => {
  expect((await fetchQuest({ objectiveTree: createStep('a', { index: 5 }) })).objectives).toEqual(
    [],
  );
});

it('reports a quest without a prerequisite list as invalid', async () => {
  const dataset = await fetchWireQuests({
    q1: WIRE_QUEST,
    q2: { ...WIRE_QUEST, id: 'q2', previousQuestIds: null },
  });

  expect(dataset).toMatchObject({ records: [{ id: 'q1' }], invalidRecordIds: ['q2'] });
});
