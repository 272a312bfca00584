import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';

import { addRank, computeLegalBuild, removeRanks, setBonusPoints } from './skillAllocation';
import { SAMPLE_SKILL_TREES } from '../../../dev/sample/skillTrees';
import { GAME_TREE } from '../../../tests/support/skillTree';

type Action =
  | { kind: 'tap' | 'longPress' | 'removeRank'; node: SkillNode }
  | { kind: 'setBonus'; bonusPoints: number };

const PARAMETERS = { seed: 1, numRuns: 100 };

/** Checks a finished build by its rows. It shares no code with the rules under test. */
function listViolations(tree: SkillTree, { ranks, bonusPoints }: SkillBuild) {
  const nodes = tree.nodes.filter(({ id }) => id in ranks);
  const countPointsBelow = ({ branchId, rowIndex }: SkillNode) =>
    sumBy(nodes, (node) =>
      node.branchId === branchId && node.rowIndex < rowIndex ? ranks[node.id] : 0,
    );
  const choices = tree.choiceGroups.map(({ nodeIds, minBranchPointsPerPick }) => ({
    picks: nodes.filter(({ id }) => nodeIds.includes(id)),
    gates: minBranchPointsPerPick,
  }));

  const violations = {
    rank: nodes.some(({ id, maxRank }) => ranks[id] < 1 || ranks[id] > maxRank),
    prerequisite: nodes.some(
      (node) => node.rowIndex > 0 && !node.anyOfPrerequisiteIds.some((id) => id in ranks),
    ),
    gate: nodes.some((node) => countPointsBelow(node) < node.minBranchPoints),
    pickLimit: choices.some(({ picks, gates }) => picks.length > gates.length),
    pickGate: choices.some(({ picks, gates }) =>
      picks.some((node, pickIndex) => countPointsBelow(node) + pickIndex < gates[pickIndex]),
    ),
    cap:
      bonusPoints > tree.maxBonusPoints ||
      sumBy(nodes, ({ id }) => ranks[id]) > tree.basePointCap + bonusPoints,
  };
  return Object.keys(violations).filter((name) => violations[name]);
}

function applyAction(tree: SkillTree, build: SkillBuild, action: Action) {
  switch (action.kind) {
    case 'tap':
      return addRank(tree, build, action.node);
    case 'longPress':
      return removeRanks(tree, build, action.node, action.node.maxRank);
    case 'removeRank':
      return removeRanks(tree, build, action.node, 1);
    case 'setBonus':
      return setBonusPoints(tree, build, action.bonusPoints);
  }
}

/** Generates the distinct builds that a random sequence of actions passes through. */
function createHistoryArbitrary(tree: SkillTree) {
  const nodeAction = fc.record({
    kind: fc.constantFrom('tap', 'longPress', 'removeRank'),
    node: fc.constantFrom(...tree.nodes),
  });
  const bonusAction = fc.record({ kind: fc.constant('setBonus'), bonusPoints: fc.nat(20) });
  // Isolated random taps almost never pass a gate, so this taps many nodes from the roots upward.
  const tapSeries = fc
    .array(fc.nat(12), { minLength: tree.nodes.length, maxLength: tree.nodes.length })
    .map((tapCounts) =>
      tree.nodes.flatMap((node, index) => times(tapCounts[index], () => ({ kind: 'tap', node }))),
    );

  return fc.array(fc.oneof(fc.array(nodeAction), bonusAction, tapSeries)).map((actions) => {
    const builds: SkillBuild[] = [{ ranks: {}, bonusPoints: 0 }];
    for (const action of actions.flat()) builds.push(applyAction(tree, builds.at(-1), action));
    return [...new Set(builds)];
  });
}

function forceRank(build: SkillBuild, { id }: SkillNode) {
  return { ...build, ranks: { ...build.ranks, [id]: (build.ranks[id] ?? 0) + 1 } };
}

describe.each([
  ['game', GAME_TREE],
  ['sample', SAMPLE_SKILL_TREES[0]],
])('the %s tree', (_treeName, tree) => {
  const historyArbitrary = createHistoryArbitrary(tree);
  const buildArbitrary = historyArbitrary.map((builds) => builds.at(-1));

  it('yields no illegal build for any sequence of taps, long presses and bonus changes', () => {
    fc.assert(
      fc.property(historyArbitrary, (builds) => {
        expect(builds.flatMap((build) => listViolations(tree, build))).toEqual([]);
      }),
      PARAMETERS,
    );
  });

  it('accepts exactly the taps that yield a legal build', () => {
    fc.assert(
      fc.property(buildArbitrary, (build) => {
        const expectedNodes = tree.nodes.filter(
          (node) => listViolations(tree, forceRank(build, node)).length === 0,
        );

        expect(tree.nodes.filter((node) => addRank(tree, build, node) !== build)).toEqual(
          expectedNodes,
        );
      }),
      PARAMETERS,
    );
  });

  it('reopens every reachable build unchanged', () => {
    fc.assert(
      fc.property(buildArbitrary, (build) => {
        expect(computeLegalBuild(tree, build)).toEqual(build);
      }),
      PARAMETERS,
    );
  });

  it('generates builds at the boundary of every rule', () => {
    const violations = fc
      .sample(buildArbitrary, PARAMETERS)
      .flatMap((build) =>
        tree.nodes.flatMap((node) => listViolations(tree, forceRank(build, node))),
      );

    expect(new Set(violations)).toEqual(
      new Set(['rank', 'prerequisite', 'gate', 'pickLimit', 'pickGate', 'cap']),
    );
  });
});
