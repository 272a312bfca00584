import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

async function fetchProject(fields: object, phaseFields = {}) {
  const phases = [{ phase: 1, name: { en: 'Hull' }, requirementItemIds: [], ...phaseFields }];
  const body = JSON.stringify({
    projects: { ferry: { id: 'ferry', name: { en: 'Ferry' }, phases, ...fields } },
  });
  const { records } = await createStubbedGameData(() => ({ body })).fetchProjects();
  return records[0];
}

it.each([
  ['2026-11-16T00:00:00.000Z', '2026-11-16T00:00:00.000Z'],
  ['2049-12-31T00:00:00.000Z', undefined],
])('maps the end date %s to %s', async (dateTime, expected) => {
  expect((await fetchProject({ endDate: Date.parse(dateTime) / 1000 })).endsAt).toBe(expected);
});

it.each([
  [
    'a category value',
    { valueRequired: 500, localizations: { en: 'Tools' } },
    { text: { en: 'Tools' }, requiredValue: 500 },
  ],
  [
    'an action without its count',
    { kind: 'task', valueRequired: 1, localizations: { en: 'Scan' } },
    { text: { en: 'Scan' } },
  ],
  ['the phase description for a task without text', { kind: 'task' }, { text: { en: 'Patch it' } }],
])('maps %s', async (_, category, expected) => {
  const { phases } = await fetchProject(
    {},
    { description: { en: 'Patch it' }, requirementCategories: [category] },
  );

  expect(phases[0].tasks).toEqual([expected]);
});
