import { buildHistoryRows } from './historyRows';
import { createExpedition } from '../../../tests/support/playerRecords';

const EXPEDITIONS = ['2026-11-01T00:00', '2026-11-02T00:00', '2026-11-01T23:59'].map((localTime) =>
  createExpedition({ id: localTime, date: new Date(localTime).toISOString() }),
);

it('lists expeditions newest first under a header for each local day', () => {
  const rows = buildHistoryRows(EXPEDITIONS);

  expect(rows.map((row) => (row.kind === 'dayHeader' ? row.dayMs : row.expedition.id))).toEqual([
    Date.parse('2026-11-02T00:00'),
    '2026-11-02T00:00',
    Date.parse('2026-11-01T00:00'),
    '2026-11-01T23:59',
    '2026-11-01T00:00',
  ]);
});

it('marks the first and the last expedition of each day', () => {
  expect(buildHistoryRows(EXPEDITIONS).filter(({ kind }) => kind === 'expedition')).toMatchObject([
    { isFirstOfDay: true, isLastOfDay: true },
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});
