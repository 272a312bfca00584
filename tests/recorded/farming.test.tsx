import { screen, within } from '@testing-library/react-native';

import { buildItemSourceIndex, type FarmingIndex } from '@/domain/farming/farmingIndex';
import { rankMapsForItem } from '@/domain/farming/mapRanking';
import { planRoute } from '@/domain/farming/route';
import { indexSourcePoints, type SourcePoints } from '@/domain/farming/sourcePoints';

import { loadCatalog } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

const gameData = createRecordedGameData();
let index: FarmingIndex;

beforeAll(async () => {
  const { records: maps } = await gameData.fetchMaps();
  const { records: enemies } = await gameData.fetchEnemies();
  const sourcePointsByMapId = new Map<string, SourcePoints>();
  for (const { id } of maps) {
    sourcePointsByMapId.set(id, indexSourcePoints((await gameData.fetchMapPoints(id)).records));
  }
  index = {
    ...buildItemSourceIndex(await loadCatalog(gameData), enemies),
    maps,
    sourcePointsByMapId,
  };
});

function rankMaps(itemId: string) {
  return rankMapsForItem(index.catalog.itemsById.get(itemId)!, index);
}

it('gives only Industrial areas for Rusted Gear', () => {
  const areas = rankMaps('rusted_gear').flatMap((sources) => sources.areas);

  expect(areas.filter(({ lootZones }) => !lootZones.includes('Industrial'))).toEqual([]);
});

it('links the Power Generation Complex of Dam in the guide for Rusted Gear', async () => {
  await renderApp({ path: '/farming/rusted_gear', services: { gameData } });

  const damRow = within(screen.getByTestId('map-sources-dam_battlegrounds'));

  expect(damRow.getByRole('link', { name: 'Power Generation Complex' })).toBeOnTheScreen();
});

it('ranks the map with the most lemon trees first for Lemon', () => {
  expect(rankMaps('lemon')[0]?.map.id).toBe('the_blue_gate');
});

it('requires the Harvester condition for a Queen Reactor on Dam', () => {
  const sources = rankMaps('queen_reactor').find(({ map }) => map.id === 'dam_battlegrounds');

  expect(sources?.condition).toBe('Harvester');
});

it.each([
  ['rusted_gear', 'area'],
  ['great_mullein', 'item'],
  ['wasp_driver', 'enemy'],
  ['celeste_journal', 'quest'],
])('routes %s through %s stops to an extract on every ranked map', (itemId, stopKind) => {
  const routes = rankMaps(itemId).map((sources) =>
    planRoute(sources, index.sourcePointsByMapId.get(sources.map.id)!),
  );

  expect(new Set(routes.map((stops) => `${stops[0]?.kind} ${stops.at(-1)?.kind}`))).toEqual(
    new Set([`${stopKind} extract`]),
  );
});
