import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { SAMPLE_SKILL_TREES } from '../../../../dev/sample/skillTrees';
import { GAME_TREE } from '../../../../tests/support/skillTree';

it('bundles 48 nodes in 3 branches', () => {
  expect([GAME_TREE.nodes.length, GAME_TREE.branches.length]).toEqual([48, 3]);
});

describe.each([
  ['game', GAME_TREE],
  ['sample', SAMPLE_SKILL_TREES[0]],
])('the %s tree', (_treeName, { nodes, choiceGroups }) => {
  it('resolves every prerequisite and choice id', () => {
    const referencedIds = [
      ...nodes.flatMap((node) => node.anyOfPrerequisiteIds),
      ...choiceGroups.flatMap((group) => group.nodeIds),
    ];

    expect(nodes.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
  });

  it('has one value for each rank', () => {
    expect(
      nodes.filter(({ rankValues, maxRank }) => rankValues && rankValues.values.length !== maxRank),
    ).toEqual([]);
  });

  it('names only icons that the font has', () => {
    expect(nodes.filter(({ icon }) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
  });

  it('has a different icon for each node', () => {
    expect(new Set(nodes.map(({ icon }) => icon)).size).toBe(nodes.length);
  });
});
