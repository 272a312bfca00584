import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import type { Item } from '@/types/item';
import type { DemandScope, PlayerProgress } from '@/types/progress';

import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createProject,
  createQuest,
  createStation,
} from '../../../tests/support/builders';
import { createObjective } from '../../../tests/support/quests';
import { summarizeGoals } from '../goals/goalSummary';
import { listRequirements } from '../goals/requirements';
import type { Shortfall } from '../goals/shortfall';
import { setGoalTracked, setTargetLevel } from '../goals/trackedGoals';
import { listItemUses } from '../items/itemRelations';
import { buildKeepContext, type KeepContext } from '../keep/keepContext';
import { decideKeepLabel, groupItemsByLabel } from '../keep/keepRule';
import { setInventoryQuantity } from '../progress';
import {
  completePrerequisiteQuests,
  completeQuest,
  reopenQuest,
  resetQuest,
  setObjectiveCount,
  startQuest,
} from '../quests/questActions';
import { buildQuestGraph } from '../quests/questGraph';
import { revertProgressChange } from '../revertProgressChange';
import { computeHideoutPlan } from './hideoutPlan';
import { completePhase, setPhaseDone, setProjectSkipped } from './projectActions';
import { buildNextLevel, setBuiltLevel } from './stationActions';

const ITEMS = ['metal', 'gear', 'wire'].map((id) => createItem(id, { sellValue: 10 }));
const OBJECTIVE = createObjective('step', { target: 3 });
const QUESTS = [
  createQuest('a', { requiredItems: createIngredients({ wire: 3 }), objectives: [OBJECTIVE] }),
  createQuest('b', {
    requiredItems: createIngredients({ wire: 1, gear: 2 }),
    prerequisiteIds: ['a'],
  }),
  createQuest('c', { requiredItems: createIngredients({ metal: 5 }), prerequisiteIds: ['b'] }),
];
const STATIONS = [
  createStation('bench', [{ metal: 4 }, { metal: 2, gear: 2 }, { gear: 5 }]),
  createStation('lab', [{ wire: 2 }, {}, { metal: 7, wire: 1 }]),
];
const PROJECT = createProject('ferry', [{ metal: 6 }, { gear: 1, wire: 4 }]);
const CATALOG = createCatalog({
  items: ITEMS,
  quests: QUESTS,
  stations: STATIONS,
  projects: [PROJECT],
});
const GRAPH = buildQuestGraph(QUESTS);

/** Generates calls of the domain action `update`, with one arbitrary for each parameter after the progress. */
function generateAction<Values extends unknown[]>(
  update: (progress: PlayerProgress, ...values: Values) => PlayerProgress,
  ...arbitraries: { [Index in keyof Values]: fc.Arbitrary<Values[Index]> }
) {
  return fc
    .tuple<Values>(...arbitraries)
    .map((values) => (progress: PlayerProgress) => update(progress, ...values));
}

/** Like a track button, which exists only for an unfinished requirement. */
function toggleRequirement(progress: PlayerProgress, index: number) {
  const requirement = listRequirements(CATALOG, progress)[index];
  return requirement
    ? setGoalTracked(progress, requirement.goal, !requirement.isTracked)
    : progress;
}

const questIds = fc.constantFrom('a', 'b', 'c');
const stations = fc.constantFrom(...STATIONS);
const projectIds = fc.constant(PROJECT.id);
const actions = fc.oneof(
  generateAction(setInventoryQuantity, fc.constantFrom('metal', 'gear', 'wire'), fc.nat(20)),
  generateAction(toggleRequirement, fc.nat(10)),
  generateAction(startQuest, questIds),
  generateAction(resetQuest, questIds),
  generateAction(setObjectiveCount, fc.constant('a'), fc.constant(OBJECTIVE), fc.nat(3)),
  generateAction(completeQuest, fc.constantFrom(...QUESTS)),
  generateAction(completePrerequisiteQuests, questIds, fc.constant(GRAPH)),
  generateAction(reopenQuest, questIds, fc.constant(GRAPH)),
  generateAction(setBuiltLevel, stations, fc.nat(3)),
  generateAction(setTargetLevel, fc.constantFrom('bench', 'lab'), fc.nat(3)),
  generateAction(buildNextLevel, stations),
  generateAction(setPhaseDone, projectIds, fc.constantFrom(1, 2), fc.boolean()),
  generateAction(completePhase, projectIds, fc.constantFrom(...PROJECT.phases)),
  generateAction(setProjectSkipped, projectIds, fc.boolean()),
);

/** Each step applies an action, and may then undo that action or the one before it. */
const steps = fc.array(
  fc.record({ applyAction: actions, undoIndex: fc.option(fc.nat(1), { freq: 2 }) }),
  { maxLength: 40, size: 'max' },
);

const contexts = fc
  .tuple(steps, fc.constantFrom<DemandScope>('all', 'tracked'))
  .map(([sequence, demandScope]) => {
    const changes: [before: PlayerProgress, after: PlayerProgress][] = [];
    let progress = createProgress({ demandScope });
    for (const { applyAction, undoIndex } of sequence) {
      const before = progress;
      progress = applyAction(before);
      changes.unshift([before, progress]);
      const [undoneChange] = undoIndex === null ? [] : changes.splice(undoIndex, 1);
      if (undoneChange) progress = revertProgressChange(progress, ...undoneChange);
    }
    return buildKeepContext(CATALOG, progress);
  });

function assertForAnyActions(assertItem: (context: KeepContext, item: Item) => void) {
  fc.assert(
    fc.property(contexts, (context) => ITEMS.forEach((item) => assertItem(context, item))),
    { numRuns: 200 },
  );
}

function sumRequiredQuantity(shortfalls: Shortfall[], item: Item) {
  return sumBy(
    shortfalls.filter(({ itemId }) => itemId === item.id),
    'requiredQuantity',
  );
}

function restrictToTrackedScope({ progress }: KeepContext) {
  return buildKeepContext(CATALOG, { ...progress, demandScope: 'tracked' });
}

describe('after any sequence of actions', () => {
  it('the keep list needs what the uses on item detail add up to, less the inventory', () => {
    assertForAnyActions((context, item) => {
      const { demandScope, inventory } = context.progress;
      const uses = listItemUses(item, context).filter(
        (use) => use.kind === 'requirement' && (use.isTracked || demandScope === 'all'),
      );
      const expected = Math.max(0, sumBy(uses, 'quantity') - (inventory[item.id] ?? 0));

      expect(decideKeepLabel(item, context).remainingDemand).toBe(expected);
    });
  });

  it('the goals on Home add up to the tracked demand of the keep list', () => {
    assertForAnyActions((context, item) => {
      const shortfalls = summarizeGoals(context).flatMap((summary) => summary.shortfalls);

      expect(sumRequiredQuantity(shortfalls, item)).toBe(
        decideKeepLabel(item, restrictToTrackedScope(context)).requiredQuantity,
      );
    });
  });

  it('the hideout shortfall equals the keep list for hideout goals alone', () => {
    assertForAnyActions((context, item) => {
      const goals = context.progress.goals.filter(({ kind }) => kind === 'hideout');
      const hideoutContext = buildKeepContext(CATALOG, {
        ...context.progress,
        goals,
        demandScope: 'tracked',
      });
      const shortfall = computeHideoutPlan(context).shortfalls.find(
        ({ itemId }) => itemId === item.id,
      );

      expect(shortfall?.missingQuantity ?? 0).toBe(
        decideKeepLabel(item, hideoutContext).remainingDemand,
      );
    });
  });

  it('the hideout shortfall covers exactly the levels between each built level and its target', () => {
    assertForAnyActions((context, item) => {
      const { trackedStations, shortfalls } = computeHideoutPlan(context);
      const cost = trackedStations
        .flatMap(({ station, plan }) => station.levels.slice(plan.builtLevel, plan.targetLevel))
        .flatMap((level) => level.cost)
        .filter(({ itemId }) => itemId === item.id);

      expect(sumRequiredQuantity(shortfalls, item)).toBe(sumBy(cost, 'quantity'));
    });
  });

  it('the Keep count on Home includes every item that the hideout is short of', () => {
    fc.assert(
      fc.property(contexts, (context) => {
        const keepIds = groupItemsByLabel(context).keep.map(({ id }) => id);
        const missingIds = computeHideoutPlan(context)
          .shortfalls.filter(({ missingQuantity }) => missingQuantity > 0)
          .map(({ itemId }) => itemId);

        expect(keepIds).toEqual(expect.arrayContaining(missingIds));
      }),
    );
  });
});
