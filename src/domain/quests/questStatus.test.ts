import { buildQuestGraph } from './questGraph';
import {
  countQuestsByStatus,
  getQuestStatus,
  listBlockingQuests,
  listUnlockedDescendants,
} from './questStatus';
import { createDoneQuests, createQuestChain } from '../../../tests/support/quests';

const graph = buildQuestGraph(
  createQuestChain({ a: [], b: [], c: ['a', 'b'], d: ['c'], e: ['d'] }),
);
const ACTIVE = { status: 'active', objectiveCounts: {} } as const;

it.each([
  ['locked', 'no prerequisite is done', {}],
  ['locked', 'one of two prerequisites is done', createDoneQuests('a')],
  ['locked', 'it was started and a prerequisite is not done', { c: ACTIVE }],
  ['available', 'every prerequisite is done', createDoneQuests('a', 'b')],
  ['active', 'it is unlocked and started', { ...createDoneQuests('a', 'b'), c: ACTIVE }],
  ['done', 'it is done and a prerequisite is not', createDoneQuests('c')],
])('reports a quest as %s when %s', (expected, _, progressById) => {
  expect(getQuestStatus('c', { graph, progressById })).toBe(expected);
});

it('lists only unfinished prerequisites as blocking', () => {
  expect(listBlockingQuests('c', { graph, progressById: createDoneQuests('a') })).toMatchObject([
    { id: 'b' },
  ]);
});

it('excludes quests that are already locked from the unlocked descendants', () => {
  const progressById = createDoneQuests('a', 'b', 'c');

  expect(listUnlockedDescendants('a', { graph, progressById })).toMatchObject([
    { id: 'c' },
    { id: 'd' },
  ]);
});

it('leaves one quest of a cycle available', () => {
  const quests = createQuestChain({ a: ['c'], b: ['a'], c: ['b'] });

  expect(
    countQuestsByStatus(quests, { graph: buildQuestGraph(quests), progressById: {} }),
  ).toMatchObject({ available: 1, locked: 2 });
});
