import { buildQuestChain } from './questChain';
import { buildQuestGraph } from './questGraph';
import { createQuestChain } from '../../../tests/support/quests';

const QUESTS = createQuestChain({
  root: [],
  left1: ['root'],
  right1: ['root'],
  left2: ['left1'],
  right2: ['right1'],
  join: ['left2', 'right2'],
});

function buildChainOf(questId: string) {
  return buildQuestChain(
    buildQuestGraph(QUESTS),
    QUESTS.find(({ id }) => id === questId)!,
  );
}

function findEntry(questId: string) {
  return buildChainOf('join').find(({ quest }) => quest.id === questId)!;
}

it.each([
  ['join', ['root', 'left1', 'left2', 'right1', 'right2', 'join']],
  ['root', ['root', 'right1', 'right2', 'left1', 'left2', 'join']],
  ['left1', ['root', 'left1', 'left2', 'join']],
])('keeps each branch contiguous in the chain of %s', (questId, expectedIds) => {
  expect(buildChainOf(questId).map(({ quest }) => quest.id)).toEqual(expectedIds);
});

it('does not connect the end of a branch to the parallel branch below it', () => {
  expect(findEntry('left2')).toMatchObject({ isConnectedAbove: true, isConnectedBelow: false });
});

it.each([
  ['nothing when the row above is the only prerequisite', 'left2', []],
  ['a prerequisite that is not in the row above', 'right1', ['root']],
  ['every prerequisite where branches join', 'join', ['left2', 'right2']],
])('lists %s', (_title, questId, expectedIds) => {
  expect(findEntry(questId).listedPrerequisites.map(({ id }) => id)).toEqual(expectedIds);
});
