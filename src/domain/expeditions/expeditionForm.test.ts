import * as fc from 'fast-check';

import {
  createFormValues,
  type ExpeditionFormValues,
  getFormValues,
  moveToDay,
  parseFormValues,
} from './expeditionForm';
import { expeditionSchema } from './expeditionRules';
import { createExpedition } from '../../../tests/support/playerRecords';

// A date-time without an offset is local time.
const NOW_MS = Date.parse('2026-11-03T12:00');
const VALID_VALUES: ExpeditionFormValues = {
  mapId: 'docks',
  outcome: 'extracted',
  lootText: '12,400',
  dateMs: NOW_MS,
  notes: '',
};

function parseChanges(changes: Partial<ExpeditionFormValues>) {
  return parseFormValues({ ...VALID_VALUES, ...changes }, NOW_MS);
}

describe('parseFormValues', () => {
  it.each([
    ['a missing map', { mapId: undefined }, { mapId: 'empty' }],
    ['a negative loot value', { lootText: '-1' }, { lootText: 'negative' }],
    ['a loot value past the limit', { lootText: '100000000' }, { lootText: 'tooLarge' }],
    [
      'the first instant of tomorrow',
      { dateMs: Date.parse('2026-11-04T00:00') },
      { dateMs: 'future' },
    ],
    ['notes past the limit', { notes: 'x'.repeat(1001) }, { notes: 'tooLong' }],
  ])('rejects %s', (_, changes, errors) => {
    expect(parseChanges(changes)).toEqual({ errors });
  });

  it('reads a blank loot value as 0', () => {
    expect(parseChanges({ lootText: ' ' }).fields?.lootValue).toBe(0);
  });

  it('stores a later time of today as the current time', () => {
    const { fields } = parseChanges({ dateMs: Date.parse('2026-11-03T23:59') });

    expect(fields?.date).toBe(new Date(NOW_MS).toISOString());
  });

  it('returns an unedited expedition unchanged', () => {
    const expedition = createExpedition({ date: '2026-10-01T10:11:12.345Z', notes: 'Solo' });

    expect({ id: expedition.id, ...parseChanges(getFormValues(expedition)).fields }).toEqual(
      expedition,
    );
  });

  it('accepts the same loot values as the storage schema', () => {
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 200_000_000 }), (lootValue) => {
        const isAccepted = parseChanges({ lootText: String(lootValue) }).fields !== undefined;

        expect(isAccepted).toBe(
          expeditionSchema.safeParse(createExpedition({ lootValue })).success,
        );
      }),
    );
  });
});

describe('createFormValues', () => {
  const expeditions = [
    createExpedition({ mapId: 'docks', date: '2026-11-02T10:00:00Z' }),
    createExpedition({ mapId: 'metro', date: '2026-11-01T10:00:00Z' }),
  ];

  it.each([
    ['the most recently played map', ['metro', 'docks'], 'docks'],
    ['the previous map when the last one was removed', ['metro'], 'metro'],
    ['no map when none was played', ['quarry'], undefined],
  ])('preselects %s', (_, mapIds, expected) => {
    expect(createFormValues(expeditions, mapIds, NOW_MS).mapId).toBe(expected);
  });
});

describe('moveToDay', () => {
  it('keeps the local time of day', () => {
    expect(moveToDay(NOW_MS, Date.parse('2026-07-10T00:00'))).toBe(Date.parse('2026-07-10T12:00'));
  });
});
