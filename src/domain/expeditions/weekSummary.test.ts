import type { Expedition } from '@/types/expedition';

import { summarizeWeek } from './weekSummary';
import { createExpedition } from '../../../tests/support/playerRecords';

const NOW_MS = Date.parse('2026-11-05T12:00');

function createExpeditionAt(localTime: string, fields: Partial<Expedition>) {
  return createExpedition({ date: new Date(localTime).toISOString(), ...fields });
}

const EXPEDITIONS = [
  createExpeditionAt('2026-11-01T23:59', { lootValue: 1 }),
  createExpeditionAt('2026-11-02T00:00', { lootValue: 20 }),
  createExpeditionAt('2026-11-04T10:00', { lootValue: 300 }),
  createExpeditionAt('2026-11-04T11:00', { lootValue: 4000, outcome: 'died' }),
];

it('counts the loot of a death as lost, not earned', () => {
  expect(summarizeWeek(EXPEDITIONS, NOW_MS)).toMatchObject({ earnedValue: 320, lostValue: 4000 });
});

it('totals the earned loot of each local day', () => {
  const { days } = summarizeWeek(EXPEDITIONS, NOW_MS);

  expect(days.map(({ earnedValue }) => earnedValue)).toEqual([20, 0, 300, 0, 0, 0, 0]);
});

it('rounds the extraction rate to a whole percentage', () => {
  expect(summarizeWeek(EXPEDITIONS, NOW_MS).extractionPercent).toBe(67);
});

it('has no extraction rate for a week without expeditions', () => {
  expect(summarizeWeek([], NOW_MS).extractionPercent).toBeUndefined();
});

// Daylight-saving changes when TZ is America/New_York, Europe/Berlin or America/Santiago.
it.each([
  ['2026-03-08', '2026-03-09'],
  ['2026-11-01', '2026-11-02'],
  ['2026-03-29', '2026-03-30'],
  ['2026-10-25', '2026-10-26'],
  ['2026-09-06', '2026-09-07'],
])('ends the week at local midnight after %s', (sunday, monday) => {
  const expeditions = [
    createExpeditionAt(`${sunday}T23:30`, { lootValue: 1 }),
    createExpeditionAt(`${monday}T00:30`, { lootValue: 20 }),
  ];

  const { earnedValue, days } = summarizeWeek(expeditions, Date.parse(`${sunday}T12:00`));

  expect([earnedValue, days[6].earnedValue]).toEqual([1, 1]);
});
