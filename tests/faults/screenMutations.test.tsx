import { screen } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { listDefectiveTexts } from '../support/defectiveTexts';
import { openLink } from '../support/openLink';
import { createReleasedStorage } from '../support/playerState';
import { layOutCanvas, pressElement, renderApp } from '../support/renderApp';
import {
  createWireGameData,
  ENDPOINTS,
  WIRE_BODIES,
  type WireBodies,
} from '../support/wire/endpoints';
import { applyMutation, type Mutation, MUTATIONS } from '../support/wire/mutations';

const SAMPLE_OPTIONS = { seed: 20_261_103, numRuns: 2, endOnFailure: true };
const MUTATIONS_PER_RUN = 8;

const GAME_DATA_PATHS = [
  '/items',
  '/keep',
  '/quests',
  '/maps',
  '/items/lantern',
  '/items/sling_i',
  '/items/lantern/graph',
  '/goals',
  '/quests/errand',
  '/hideout?stationId=loom',
  '/hideout?projectId=footbridge',
  '/traders',
  '/traders?traderId=cassio&offerId=lantern-offer',
  '/maps/dam_battlegrounds?pointId=nest',
  '/bestiary',
  '/bestiary/moth',
  '/farming',
  '/farming/lantern',
  '/guns',
  '/trials',
];

/** Opens every screen that shows game data, and returns the defective texts with their paths. */
async function listScreenDefects(bodies: WireBodies) {
  await renderApp({
    storage: createReleasedStorage(),
    services: { gameData: createWireGameData(bodies) },
  });
  const defects: string[] = [];
  for (const path of GAME_DATA_PATHS) {
    await openLink(path);
    if (screen.queryByTestId('pan-zoom-viewport')) await layOutCanvas();
    defects.push(...listDefectiveTexts().map((text) => `${path}: ${text}`));
    const [backButton] = screen.queryAllByLabelText('Back');
    if (backButton) await pressElement(backButton);
  }
  screen.unmount();
  return defects;
}

/** Returns the record ids of the datasets of `endpointName`, and the ids that failed validation. */
async function serializeRecordIds(bodies: WireBodies, endpointName: string) {
  const gameData = createWireGameData(bodies);
  const { datasets } = ENDPOINTS.find(({ name }) => name === endpointName);
  const results = await Promise.all(
    datasets.map((dataset) => dataset.fetchDataset(gameData).catch(() => null)),
  );
  return JSON.stringify(results, ['records', 'offers', 'id', 'invalidRecordIds']);
}

/** Applies, in order, each of `mutations` that leaves every record valid. */
async function applyAcceptedMutations(mutations: Mutation[]) {
  let bodies = WIRE_BODIES;
  for (const mutation of mutations) {
    const [endpointName] = mutation.path;
    const mutatedBodies = applyMutation(bodies, mutation);
    const expectedIds = await serializeRecordIds(bodies, endpointName);
    if ((await serializeRecordIds(mutatedBodies, endpointName)) === expectedIds)
      bodies = mutatedBodies;
  }
  return bodies;
}

it.each([null, '', 0, 'constructor'])(
  'shows no defect with %j in every field that accepts it',
  async (replacementValue) => {
    const mutations = MUTATIONS.filter(({ value }) => value === replacementValue);

    expect(await listScreenDefects(await applyAcceptedMutations(mutations))).toEqual([]);
  },
);

it('shows no defect for a seeded sample of mutations', async () => {
  const mutationLists = fc.array(fc.noBias(fc.constantFrom(...MUTATIONS)), {
    minLength: MUTATIONS_PER_RUN,
    maxLength: MUTATIONS_PER_RUN,
  });

  await fc.assert(
    fc.asyncProperty(mutationLists, async (mutations) => {
      expect(await listScreenDefects(mutations.reduce(applyMutation, WIRE_BODIES))).toEqual([]);
    }),
    SAMPLE_OPTIONS,
  );
});
