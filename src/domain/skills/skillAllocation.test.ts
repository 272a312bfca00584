import { addRank, computeLegalBuild, removeRanks, setBonusPoints } from './skillAllocation';
import { findRefusal } from './skillRules';
import { createGameBuild, GAME_TREE, getGameNode } from '../../../tests/support/skillTree';

const TEN_POINTS = {
  'Used To The Weight': 1,
  'Three Deep Breaths': 3,
  'Stubborn Mule': 5,
  "Vault 'n' Carry": 1,
};
const THIRTY_POINTS = {
  ...TEN_POINTS,
  "Mule's Gallop": 1,
  'Broad Shoulders': 5,
  'Speedy Mule': 5,
  'Downed But Determined': 5,
  'Crawl Before You Walk': 4,
};
const FORTY_POINTS = {
  ...THIRTY_POINTS,
  'Three Deep Breaths': 5,
  'Vigorous Vaulter': 1,
  'Loaded Arms': 1,
  'Proficient Pryer': 5,
  'Weapon Bash': 1,
};
const LOW_CAP_TREE = { ...GAME_TREE, basePointCap: 8 };

describe('findRefusal', () => {
  it.each([
    ['accepts a root', {}, 'Used To The Weight', undefined],
    [
      'refuses a missing prerequisite',
      {},
      'Stubborn Mule',
      { kind: 'prerequisite', prerequisiteNodes: [getGameNode('Used To The Weight')] },
    ],
    ['accepts any one of several prerequisites', TEN_POINTS, "Mule's Gallop", undefined],
    [
      'counts only the points in the branch toward a gate',
      { ...TEN_POINTS, 'Stubborn Mule': 4, 'Youthful Lungs': 1 },
      "Mule's Gallop",
      { kind: 'gate', branchId: 'conditioning', missingPoints: 1 },
    ],
    ['accepts the first pick of a choice group at its gate', THIRTY_POINTS, 'Bull Rush', undefined],
    [
      'applies the higher gate to the second pick',
      { ...THIRTY_POINTS, 'Weapon Bash': 1 },
      'Bull Rush',
      { kind: 'gate', branchId: 'conditioning', missingPoints: 9 },
    ],
    ['accepts the second pick at its gate', FORTY_POINTS, 'Bull Rush', undefined],
    [
      'refuses a pick beyond the limit of the group',
      { ...FORTY_POINTS, 'Bull Rush': 1 },
      'Security Breach',
      { kind: 'choice', pickedNodes: ['Weapon Bash', 'Bull Rush'].map(getGameNode) },
    ],
  ])('%s', (_title, ranks, name, expectedRefusal) => {
    expect(findRefusal(GAME_TREE, createGameBuild(ranks), getGameNode(name))).toEqual(
      expectedRefusal,
    );
  });

  it.each([
    [2, { kind: 'cap', pointCap: 10 }],
    [3, undefined],
  ])('adds %d bonus points to the cap', (bonusPoints, expectedRefusal) => {
    const build = createGameBuild(TEN_POINTS, bonusPoints);

    expect(findRefusal(LOW_CAP_TREE, build, getGameNode('Youthful Lungs'))).toEqual(
      expectedRefusal,
    );
  });
});

describe('addRank', () => {
  it('stops at maxRank', () => {
    const build = createGameBuild(TEN_POINTS);

    expect(addRank(GAME_TREE, build, getGameNode('Stubborn Mule'))).toBe(build);
  });
});

describe('removeRanks', () => {
  it('deallocates every dependent of the root', () => {
    const build = createGameBuild(FORTY_POINTS);

    expect(removeRanks(GAME_TREE, build, getGameNode('Used To The Weight'), 1).ranks).toEqual({});
  });

  it('keeps a dependent that has another prerequisite', () => {
    const build = createGameBuild(FORTY_POINTS);

    const { ranks } = removeRanks(GAME_TREE, build, getGameNode("Vault 'n' Carry"), 1);

    expect(ranks[getGameNode("Mule's Gallop").id]).toBe(1);
  });

  it('does not count the points behind a gate toward that gate', () => {
    const build = createGameBuild(THIRTY_POINTS);

    expect(removeRanks(GAME_TREE, build, getGameNode('Stubborn Mule'), 1)).toEqual(
      createGameBuild({ ...TEN_POINTS, 'Stubborn Mule': 4 }),
    );
  });

  it('deallocates the later pick when the gate of the second pick closes', () => {
    const build = createGameBuild({ ...FORTY_POINTS, 'Security Breach': 1 });

    expect(removeRanks(GAME_TREE, build, getGameNode('Speedy Mule'), 1)).toEqual(
      createGameBuild({ ...FORTY_POINTS, 'Speedy Mule': 4 }),
    );
  });
});

describe('computeLegalBuild', () => {
  it('removes the latest ranks that exceed the cap', () => {
    expect(computeLegalBuild(LOW_CAP_TREE, createGameBuild(TEN_POINTS))).toEqual(
      createGameBuild({ 'Used To The Weight': 1, 'Three Deep Breaths': 3, 'Stubborn Mule': 4 }),
    );
  });

  it('lowers a rank to maxRank', () => {
    expect(computeLegalBuild(GAME_TREE, createGameBuild({ 'Youthful Lungs': 5 }))).toEqual(
      createGameBuild({ 'Youthful Lungs': 1 }),
    );
  });
});

describe('setBonusPoints', () => {
  it.each([
    [0, 2],
    [7, 7],
    [16, 15],
  ])('clamps %d to %d when 2 are spent', (bonusPoints, expectedPoints) => {
    const build = createGameBuild(TEN_POINTS, 5);

    expect(setBonusPoints(LOW_CAP_TREE, build, bonusPoints).bonusPoints).toBe(expectedPoints);
  });
});
