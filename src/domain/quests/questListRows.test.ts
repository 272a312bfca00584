import { buildQuestGraph } from './questGraph';
import { buildQuestRows, filterQuestsByMap } from './questListRows';
import { createQuest } from '../../../tests/support/builders';
import { createDoneQuests, createQuestChain } from '../../../tests/support/quests';

const QUESTS = [
  createQuest('single', { trader: { id: 'other', name: 'Other' }, mapIds: ['docks'] }),
  ...createQuestChain({ fourth: ['third'], third: ['second'], second: ['first'], first: [] }),
];
const CONTEXT = { graph: buildQuestGraph(QUESTS), progressById: createDoneQuests('first') };

function listRowKeys(collapsedTraderIds: string[]) {
  return buildQuestRows(QUESTS, collapsedTraderIds, CONTEXT).map(({ key }) => key);
}

it('orders the quests of each trader by status, then by chain depth', () => {
  expect(listRowKeys([])).toEqual([
    'trader:trader',
    'quest:second',
    'quest:third',
    'quest:fourth',
    'quest:first',
    'trader:other',
    'quest:single',
  ]);
});

it('keeps only the header of a collapsed trader', () => {
  expect(listRowKeys(['trader'])).toEqual(['trader:trader', 'trader:other', 'quest:single']);
});

it('counts hidden quests in the progress of their trader', () => {
  expect(buildQuestRows([QUESTS[1]], [], CONTEXT)).toMatchObject([
    { doneCount: 1, questCount: 4 },
    { key: 'quest:fourth' },
  ]);
});

it.each([
  ['docks', 5],
  ['quarry', 4],
])('includes quests without a map in the filter for %s', (mapId, expectedCount) => {
  expect(filterQuestsByMap(QUESTS, mapId)).toHaveLength(expectedCount);
});
