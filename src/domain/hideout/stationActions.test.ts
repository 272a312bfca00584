import { createProgress, createStation } from '../../../tests/support/builders';
import { setTargetLevel } from '../goals/trackedGoals';
import { setInventoryQuantity } from '../progress';
import { buildNextLevel, setBuiltLevel } from './stationActions';

const STATION = createStation('bench', [{ metal: 4 }, { gear: 2 }, {}]);
const TRACKED = setTargetLevel(createProgress({ inventory: { metal: 5 } }), 'bench', 2);

describe('setBuiltLevel', () => {
  it('leaves the inventory unchanged', () => {
    expect(setBuiltLevel(TRACKED, STATION, 1).inventory).toEqual({ metal: 5 });
  });

  it.each([
    [1, 1],
    [2, 0],
    [3, 0],
  ])('at level %i leaves %i goals of target 2', (level, expectedCount) => {
    expect(setBuiltLevel(TRACKED, STATION, level).goals).toHaveLength(expectedCount);
  });

  it('removes a goal above the maximum once the maximum is built', () => {
    expect(setBuiltLevel(setTargetLevel(TRACKED, 'bench', 9), STATION, 3).goals).toEqual([]);
  });
});

describe('buildNextLevel', () => {
  it('exchanges the materials for one level', () => {
    expect(buildNextLevel(TRACKED, STATION)).toMatchObject({
      builtLevels: { bench: 1 },
      inventory: { metal: 1 },
    });
  });

  it('changes nothing while a material is missing', () => {
    const progress = setInventoryQuantity(TRACKED, 'metal', 3);

    expect(buildNextLevel(progress, STATION)).toBe(progress);
  });

  it.each([
    [2, 2],
    [3, 3],
  ])(
    'with target %i and a third level without materials, reaches level %i',
    (targetLevel, expected) => {
      const progress = setTargetLevel(
        createProgress({ builtLevels: { bench: 2 } }),
        'bench',
        targetLevel,
      );

      expect(buildNextLevel(progress, STATION).builtLevels.bench).toBe(expected);
    },
  );
});
