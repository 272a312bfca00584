import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Expedition } from '@/types/expedition';

import { createCollectionValues, createExpedition } from '../../tests/support/playerRecords';
import type { ListScenes, Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

const MAP_IDS = {
  sample: ['cinder_flats', 'sunken_metro', 'frostline_quarry', 'glasswood'],
  recorded: ['dam_battlegrounds', 'stella_montis', 'buried_city', 'the_blue_gate'],
};

const HISTORY: Partial<Expedition>[] = [
  { date: '2026-11-03T05:20:00Z', lootValue: 35_700 },
  { date: '2026-11-03T04:41:00Z', lootValue: 12_400, outcome: 'died' },
  { date: '2026-11-02T21:30:00Z', lootValue: 41_200, notes: 'Two weapon cases in the locked room' },
  { date: '2026-11-02T20:05:00Z', lootValue: 48_800 },
  { date: '2026-10-30T19:10:00Z', lootValue: 8_150, outcome: 'died' },
];

const REMOVED_MAP_VALUES = {
  'expeditions/expedition': createExpedition({ mapId: 'old_harbor', date: '2025-12-14T18:00:00Z' }),
  referenceNames: { 'map:old_harbor': { englishName: 'Old Harbor', homonymIds: [] } },
};

async function submitInvalidForm(page: Page, t: TFunction) {
  await page.getByRole('textbox', { name: t('expeditions.form.lootValue') }).fill('12.5');
  await page.getByTestId('date-field').tap();
  await tapButton(page, t('expeditions.calendar.nextMonth'));
  await page
    .getByRole('radiogroup', { name: t('expeditions.form.date') })
    .getByRole('radio')
    .first()
    .tap();
  await tapButton(page, t('common.save'));
}

export const listExpeditionScenes: ListScenes = (dataSource) => {
  const mapIds = MAP_IDS[dataSource];
  const playerValues = createCollectionValues(
    'expeditions',
    HISTORY.map((fields, index) =>
      createExpedition({ id: String(index), mapId: mapIds[index % mapIds.length], ...fields }),
    ),
  );
  const dataScenes: Scene[] = [
    { name: 'expeditions', path: '/expeditions', playerValues },
    { name: 'expedition-edit', path: '/expeditions/edit?expeditionId=1', playerValues },
  ];
  if (dataSource === 'recorded') return dataScenes;

  return [
    ...dataScenes,
    { name: 'expeditions-empty', path: '/expeditions' },
    { name: 'expeditions-removed-map', path: '/expeditions', playerValues: REMOVED_MAP_VALUES },
    {
      name: 'expedition-calendar',
      path: '/expeditions/edit?expeditionId=2',
      playerValues,
      prepare: (page) => page.getByTestId('date-field').tap(),
    },
    { name: 'expedition-errors', path: '/expeditions/edit', prepare: submitInvalidForm },
    { name: 'expedition-not-found', path: '/expeditions/edit?expeditionId=constructor' },
  ];
};
