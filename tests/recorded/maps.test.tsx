import { screen } from '@testing-library/react-native';

import { MAP_FACTS } from '@/content/mapFacts';
import { getLocale } from '@/i18n/locale';
import { writeCachedDataset } from '@/services/sync/datasetCache';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import type { MapPoint } from '@/types/map';

import {
  getMapSheet,
  getViewCenter,
  listMarkerLabels,
  openFirstSearchResult,
  renderMap,
} from '../support/mapScreen';
import { createMemoryStorage } from '../support/memoryStorage';
import { RECORDING_TIME } from '../support/recordings';
import { pressRole } from '../support/renderApp';
import { createRecordedGameData, readRecordedResponse } from '../support/stubbedGameData';

const gameData = createRecordedGameData();
const options = { services: { gameData } };
const pointsByMapId = new Map<string, MapPoint[]>();

function listAllPoints() {
  return [...pointsByMapId.values()].flat();
}

function listUnknownValues(field: 'enemyId' | 'questSlug' | 'itemId', knownValues: unknown[]) {
  const values = new Set(listAllPoints().flatMap((point) => point[field] ?? []));
  return [...values].filter((value) => !knownValues.includes(value));
}

beforeAll(async () => {
  for (const { id } of MAP_FACTS)
    pointsByMapId.set(id, (await gameData.fetchMapPoints(id)).records);
});

describe('recorded map points', () => {
  it('keeps every marker but the six duplicate metro extracts, under a unique id', () => {
    expect(new Set(listAllPoints().map(({ id }) => id)).size).toBe(41_432 - 6);
  });

  it('refers only to known enemies', async () => {
    const { records } = await gameData.fetchEnemies();
    expect(
      listUnknownValues(
        'enemyId',
        records.map(({ id }) => id),
      ),
    ).toEqual([]);
  });

  it('refers only to known quests', async () => {
    const { records } = await gameData.fetchQuests();
    expect(
      listUnknownValues(
        'questSlug',
        records.map(({ slug }) => slug),
      ),
    ).toEqual([]);
  });

  it('refers only to known items', async () => {
    const { records } = await gameData.fetchItems();
    expect(
      listUnknownValues(
        'itemId',
        records.map(({ id }) => id),
      ),
    ).toEqual([]);
  });

  it('has a name for every kind that is neither an enemy nor an item', () => {
    const { translateTerm } = getLocale('en');
    const points = listAllPoints().filter(({ enemyId, itemId }) => !enemyId && !itemId);
    const kinds = [...new Set(points.map(({ kind }) => kind))];

    expect(kinds.filter((kind) => translateTerm('maps.kinds', kind) === kind)).toEqual([]);
  });

  it('caches all seven maps in less than 1.7 MB', async () => {
    const storage = createMemoryStorage();

    for (const [mapId, records] of pointsByMapId) {
      const snapshot = { records, lastSyncedAt: RECORDING_TIME };
      await writeCachedDataset(storage, getMapPointsDataset(mapId), snapshot);
    }

    expect(storage.getSizeBytes()).toBeLessThan(1_700_000);
  });
});

describe('recorded map view', () => {
  it('centres Dam on Water Treatment Elevator for "water treatment elev"', async () => {
    await renderMap('/maps/dam_battlegrounds', options);

    await openFirstSearchResult('water treatment elev');

    expect(getViewCenter()).toEqual({ x: 3498, y: 4212 });
    expect(
      getMapSheet().getByRole('heading', { name: 'Water Treatment Elevator' }),
    ).toBeOnTheScreen();
  });

  it('shows a search result whose layer is off', async () => {
    await renderMap('/maps/dam_battlegrounds', options);
    await pressRole('checkbox', 'Extracts');

    await openFirstSearchResult('spillway hatch');

    expect(listMarkerLabels()).toContain('Spillway Hatch · Extract');
  });

  it('shows a search result on another floor', async () => {
    await renderMap('/maps/stella_montis', options);

    await openFirstSearchResult('seed vault airshaft');

    expect(screen.getByRole('radio', { name: 'Lower floor' })).toBeChecked();
    expect(listMarkerLabels()).toContain('Seed Vault Airshaft · Extract');
  });

  it('links a marker with the subcategory "hornet " to Hornet', async () => {
    const { body } = readRecordedResponse('https://metaforge.app/api/game-map-data?mapID=dam');
    const marker = JSON.parse(body!).allData.find(({ subcategory }) => subcategory === 'hornet ');
    const point = listAllPoints().find(({ id }) => marker.id.endsWith(id))!;
    await renderMap(`/maps/dam_battlegrounds?pointId=${point.id}`, options);

    await pressRole('button', /Weak points and loot/);

    expect(screen.queryByTestId('map-sheet')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Hornet' })).toBeOnTheScreen();
  });
});
