import mapValues from 'lodash/mapValues';

import {
  completePrerequisiteQuests,
  completeQuest,
  reopenQuest,
  resetQuest,
  setObjectiveCount,
  startQuest,
} from './questActions';
import { buildQuestGraph } from './questGraph';
import { countQuestsByStatus } from './questStatus';
import { createIngredients, createProgress, createQuest } from '../../../tests/support/builders';
import { createDoneQuests, createObjective, createQuestChain } from '../../../tests/support/quests';

const DAMAGE = createObjective('damage', { target: 10_000 });
const QUEST = createQuest('a', {
  objectives: [DAMAGE, createObjective('bonus', { isOptional: true })],
  requiredItems: createIngredients({ wire: 3 }),
});
const GRAPH = buildQuestGraph([QUEST, ...createQuestChain({ b: ['a'], c: ['b'], sibling: ['a'] })]);
const STARTED = startQuest(createProgress({ inventory: { wire: 5 } }), 'a');

describe('startQuest', () => {
  it('tracks the quest', () => {
    expect(STARTED.goals).toEqual([{ kind: 'quest', refId: 'a' }]);
  });

  it('is reverted by resetQuest', () => {
    expect(resetQuest(STARTED, 'a')).toEqual(createProgress({ inventory: { wire: 5 } }));
  });
});

describe('setObjectiveCount', () => {
  it.each([
    [10_000, { damage: 10_000 }],
    [10_001, { damage: 10_000 }],
    [-1, {}],
  ])('stores the count %i as %j', (count, expected) => {
    expect(setObjectiveCount(STARTED, 'a', DAMAGE, count).quests.a.objectiveCounts).toEqual(
      expected,
    );
  });

  it('starts an available quest', () => {
    expect(setObjectiveCount(createProgress(), 'a', DAMAGE, 1).quests.a.status).toBe('active');
  });

  it('leaves an untracked active quest untracked', () => {
    expect(setObjectiveCount({ ...STARTED, goals: [] }, 'a', DAMAGE, 1).goals).toEqual([]);
  });
});

describe('completeQuest', () => {
  it.each([
    [5, { wire: 2 }],
    [1, {}],
  ])('reduces an inventory of %i to %j', (quantity, expected) => {
    expect(
      completeQuest(createProgress({ inventory: { wire: quantity } }), QUEST).inventory,
    ).toEqual(expected);
  });

  it('fills only the mandatory objectives', () => {
    expect(completeQuest(STARTED, QUEST).quests.a).toEqual({
      status: 'done',
      objectiveCounts: { damage: 10_000 },
    });
  });

  it('removes the goal', () => {
    expect(completeQuest(STARTED, QUEST).goals).toEqual([]);
  });

  it('consumes the required items only once', () => {
    expect(completeQuest(completeQuest(STARTED, QUEST), QUEST).inventory).toEqual({ wire: 2 });
  });
});

describe('completePrerequisiteQuests', () => {
  const progress = completePrerequisiteQuests(STARTED, 'c', GRAPH);

  it('completes only the ancestors and starts the quest', () => {
    expect(mapValues(progress.quests, 'status')).toEqual({ a: 'done', b: 'done', c: 'active' });
  });

  it('leaves the inventory unchanged', () => {
    expect(progress.inventory).toEqual({ wire: 5 });
  });

  it('replaces the goals of the ancestors with that of the quest', () => {
    expect(progress.goals).toEqual([{ kind: 'quest', refId: 'c' }]);
  });
});

describe('reopenQuest', () => {
  it('locks every descendant', () => {
    const { quests } = reopenQuest(
      createProgress({ quests: createDoneQuests('a', 'b', 'c') }),
      'a',
      GRAPH,
    );

    expect(
      countQuestsByStatus(GRAPH.orderedQuests, { graph: GRAPH, progressById: quests }),
    ).toEqual({ active: 1, available: 0, locked: 3, done: 0 });
  });

  it('leaves ancestors and other branches done', () => {
    const { quests } = reopenQuest(
      createProgress({ quests: createDoneQuests('a', 'b', 'sibling') }),
      'b',
      GRAPH,
    );

    expect(mapValues(quests, 'status')).toEqual({ a: 'done', b: 'active', sibling: 'done' });
  });

  it('keeps the objective counts of an active descendant', () => {
    const progress = createProgress({
      quests: { ...createDoneQuests('a'), b: { status: 'active', objectiveCounts: { step: 2 } } },
    });

    expect(reopenQuest(progress, 'a', GRAPH).quests.b.objectiveCounts).toEqual({ step: 2 });
  });
});
