import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import mapAreas from '@/content/mapAreas.json';

import { createProgress } from '../../tests/support/builders';
import type { ListScenes, Scene } from '../support/scene';

const CAMERA_SETTLE_MS = 1000;

const FIXTURES = {
  sample: {
    path: '/maps/cinder_flats',
    twoFloorPath: '/maps/sunken_metro',
    extractQuery: 'slag works lift',
    broadQuery: 'kiln',
    areaName: 'Slag Works',
    questId: 'first_light',
    enemyId: 'gnat',
    routePointIds: 'p50,p70,p120,p3',
  },
  recorded: {
    path: '/maps/dam_battlegrounds',
    twoFloorPath: '/maps/stella_montis',
    extractQuery: 'water treatment elev',
    broadQuery: 'wa',
    areaName: 'Control Tower',
    questId: 'ss10r',
    enemyId: 'sentinel',
    routePointIds: 'e023ce26f,9ccc92b97,b7799134b,af4ed2025,c03556e55',
  },
};

/** The canvas renders at a low priority, so it can appear later than the controls. */
function waitForMarkers(page: Page) {
  return page
    .getByTestId(/^map-marker-/)
    .first()
    .waitFor();
}

const SAMPLE_SCENES: Scene[] = [
  { name: 'map-overview', path: '/maps/cinder_flats', prepare: waitForMarkers },
  {
    name: 'map-no-results',
    path: '/maps/cinder_flats',
    prepare: (page) => page.getByRole('searchbox').fill('zzzz'),
  },
  {
    name: 'map-notes',
    path: '/maps/cinder_flats',
    prepare: (page, t) => page.getByRole('button', { name: t('maps.notes') }).click(),
  },
  { name: 'map-area', path: '/maps/cinder_flats?areaName=Slag Works', prepare: waitForMarkers },
  { name: 'map-enemy-absent', path: '/maps/cinder_flats?enemyId=warden', prepare: waitForMarkers },
  { name: 'map-loading', path: '/maps/harrow_docks?source=delay', isLoading: true },
  { name: 'map-failed', path: '/maps/glasswood?source=http500' },
  {
    name: 'map-offline',
    path: '/maps/cinder_flats',
    async prepare(page) {
      await waitForMarkers(page);
      await page.goto('/maps/cinder_flats?network=offline');
      await waitForMarkers(page);
    },
  },
];

/** Each real map in full, and a built-up area of it, where containers must sit on buildings. */
const CALIBRATION_SCENES: Scene[] = Object.entries(mapAreas).flatMap(([mapId, areas]) => {
  const { name } = areas.find(({ lootZones }) => lootZones.includes('Commercial'))!;
  return [
    { name: `map-overview-${mapId}`, path: `/maps/${mapId}`, prepare: waitForMarkers },
    {
      name: `map-detail-${mapId}`,
      path: `/maps/${mapId}?areaName=${encodeURIComponent(name)}`,
      prepare: waitForMarkers,
    },
  ];
});

async function zoomIn(page: Page, t: TFunction, stepCount: number) {
  await waitForMarkers(page);
  for (let step = 0; step < stepCount; step++) {
    await page.getByRole('button', { name: t('maps.zoomIn'), exact: true }).click();
    await page.waitForTimeout(CAMERA_SETTLE_MS);
  }
}

export const listMapScenes: ListScenes = (dataSource) => {
  const { path, questId, ...fixture } = FIXTURES[dataSource];
  const quests = { [questId]: { status: 'active' as const, objectiveCounts: {} } };
  return [
    { name: 'maps', path: '/maps', playerValues: { progress: createProgress({ quests }) } },
    { name: 'map-zoomed', path, prepare: (page, t) => zoomIn(page, t, 1) },
    {
      name: 'map-point',
      path,
      async prepare(page) {
        await page.getByRole('searchbox').fill(fixture.extractQuery);
        await page.getByTestId('map-search-result').first().click();
      },
    },
    {
      name: 'map-cluster',
      path: `${path}?areaName=${fixture.areaName}`,
      async prepare(page, t) {
        await page.getByRole('button', { name: t('common.close'), exact: true }).click();
        await zoomIn(page, t, 2);
        await page.getByTestId('map-marker-cluster').first().dispatchEvent('click');
      },
    },
    {
      name: 'map-search',
      path,
      prepare: (page) => page.getByRole('searchbox').fill(fixture.broadQuery),
    },
    {
      name: 'map-filter',
      path,
      prepare: (page, t) => page.getByRole('button', { name: t('maps.filter.title') }).click(),
    },
    {
      name: 'map-conditions',
      path,
      prepare: (page, t) =>
        page.getByRole('button', { name: t('maps.filter.ordinaryRaid') }).click(),
    },
    {
      name: 'map-lower-floor',
      path: fixture.twoFloorPath,
      prepare: (page, t) => page.getByRole('radio', { name: t('maps.floors.bottom') }).click(),
    },
    { name: 'map-quest', path: `${path}?questId=${questId}`, prepare: waitForMarkers },
    { name: 'map-enemy', path: `${path}?enemyId=${fixture.enemyId}`, prepare: waitForMarkers },
    {
      name: 'map-route',
      path: `${path}?routePointIds=${fixture.routePointIds}`,
      prepare: waitForMarkers,
    },
    ...(dataSource === 'sample' ? SAMPLE_SCENES : CALIBRATION_SCENES),
  ];
};
