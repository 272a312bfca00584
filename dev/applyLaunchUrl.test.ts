import { applyLaunchUrl } from './applyLaunchUrl';
import { useScenarioStore } from './scenario';
import { createMemoryStorage } from '../tests/support/memoryStorage';

it('sets the scenario from the query', async () => {
  await applyLaunchUrl('keepsack://settings?purchase=pending&ad=failure', createMemoryStorage());

  expect(useScenarioStore.getState()).toMatchObject({ purchase: 'pending', ad: 'failure' });
});

it('uses the default for an unknown value', async () => {
  await applyLaunchUrl('keepsack://?source=constructor', createMemoryStorage());

  expect(useScenarioStore.getState().source).toBe('success');
});

it.each([
  ['keepsack://?player=midGame', true],
  ['keepsack://', false],
])('on %s, seeding the player is %s', async (url, isSeedExpected) => {
  const storage = createMemoryStorage();

  await applyLaunchUrl(url, storage);

  expect(storage.values.has('player/progress')).toBe(isSeedExpected);
});
