import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

const WIRE_TRIAL = { id: 'trial', name: 'Open crates', window_start: 0, window_end: 86_400 };

function fetchTrials(data: unknown[]) {
  return createStubbedGameData(() => ({ body: JSON.stringify({ data }) })).fetchTrials();
}

it.each([
  [
    'the window',
    {},
    { weekStart: '1970-01-01T00:00:00.000Z', weekEnd: '1970-01-02T00:00:00.000Z' },
  ],
  ['a known type', { type: 'Damage' }, { kind: 'combat' }],
  ['an unknown type', { type: 'constructor' }, { kind: 'other' }],
  ['an empty image URL', { image_url: '' }, { imageUrl: undefined }],
])('maps %s', async (_, fields, expectedTrial) => {
  const { records } = await fetchTrials([{ ...WIRE_TRIAL, ...fields }]);

  expect(records).toMatchObject([expectedTrial]);
});

it('omits a trial without a window, and does not count it as invalid', async () => {
  const dataset = await fetchTrials([{ ...WIRE_TRIAL, window_start: null, window_end: null }]);

  expect(dataset).toEqual({ records: [], invalidRecordIds: [] });
});

it('reports a trial with a malformed window as invalid', async () => {
  const dataset = await fetchTrials([
    WIRE_TRIAL,
    { ...WIRE_TRIAL, id: 'invalid', window_end: 'soon' },
  ]);

  expect(dataset.invalidRecordIds).toEqual(['invalid']);
});

it('rejects an empty list', async () => {
  await expect(fetchTrials([])).rejects.toMatchObject({ failure: 'invalidResponse' });
});
