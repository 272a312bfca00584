import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { DAY_MS } from '@/constants/time';
import type { Expedition } from '@/types/expedition';

import {
  createCollectionValues,
  createExpedition,
  createSeededStorage,
  readCollection,
} from '../support/playerRecords';
import { pressElement, pressRole, renderApp, resumeAppAfter, typeText } from '../support/renderApp';

const REMOVED_MAP_NAMES = { 'map:old_harbor': { englishName: 'Old Harbor', homonymIds: [] } };

function renderHistory(expeditions: Expedition[]) {
  const storage = createSeededStorage({
    ...createCollectionValues('expeditions', expeditions),
    referenceNames: REMOVED_MAP_NAMES,
  });
  return renderApp({ path: '/expeditions', storage });
}

async function openNewExpedition() {
  const app = await renderHistory([]);
  await pressRole('button', 'Log expedition');
  await pressRole('radio', 'Glasswood');
  return app;
}

async function openExpedition(fields: Partial<Expedition> = {}) {
  const app = await renderHistory([createExpedition(fields)]);
  await pressElement(screen.getByTestId('expedition-row'));
  return app;
}

describe('history', () => {
  it('totals the week, with the loot of a death as lost', async () => {
    await renderHistory([
      createExpedition({ id: 'extracted', lootValue: 35_700 }),
      createExpedition({ id: 'died', lootValue: 12_400, outcome: 'died' }),
    ]);

    expect(screen.getByTestId('week-card')).toHaveTextContent(
      /35,700.*1 extracted.*1 died.*50% extraction rate.*12,400 lost/,
    );
  });

  it('resets the totals when the app resumes in a new week', async () => {
    await renderHistory([createExpedition()]);

    await resumeAppAfter(7 * DAY_MS);

    expect(screen.getByText('No expeditions yet this week')).toBeOnTheScreen();
  });

  it('marks a removed map and shows its last known name', async () => {
    await renderHistory([createExpedition({ mapId: 'old_harbor' })]);

    expect(screen.getByTestId('expedition-row')).toHaveTextContent(/Old Harbor.*Removed from game/);
  });

  it('mounts a bounded number of rows for 5,000 expeditions', async () => {
    await renderHistory(times(5000, (index) => createExpedition({ id: String(index) })));

    expect(screen.getAllByTestId('expedition-row').length).toBeLessThan(30);
  });
});

describe('editor', () => {
  it('lists a saved expedition', async () => {
    await openNewExpedition();
    await typeText('Loot value', '12.400');

    await pressRole('button', 'Save');

    expect(screen.getByTestId('expedition-row')).toHaveTextContent(/Glasswood.*Extracted.*12,400/);
  });

  it('lists an expedition under the day chosen in the calendar', async () => {
    await openNewExpedition();
    await pressRole('button', 'Date: Today');
    await pressRole('button', 'Previous month');
    await pressRole('radio', 'Friday, October 30, 2026');

    await pressRole('button', 'Save');

    expect(screen.getByRole('heading', { name: 'Friday, Oct 30' })).toBeOnTheScreen();
  });

  it('preselects the last map', async () => {
    await renderHistory([createExpedition({ mapId: 'glasswood' })]);

    await pressRole('button', 'Log expedition');

    expect(screen.getByRole('radio', { name: 'Glasswood' })).toBeChecked();
  });

  it.each([
    ['-5', 'The number can’t be negative.'],
    ['12.5', 'Use a whole number, without decimals.'],
    ['many', 'Use digits only.'],
  ])('rejects the loot value %j and keeps the text', async (text, message) => {
    await openNewExpedition();
    await typeText('Loot value', text);

    await pressRole('button', 'Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Loot value')).toHaveDisplayValue(text);
  });

  it('clears an error when its field changes', async () => {
    await renderApp({ path: '/expeditions/edit' });
    await pressRole('button', 'Save');
    expect(screen.getByText('Choose a map.')).toBeOnTheScreen();

    await pressRole('radio', 'Glasswood');

    expect(screen.queryByText('Choose a map.')).toBeNull();
  });

  it('changes only the edited field, also when the map was removed', async () => {
    const { storage } = await openExpedition({ mapId: 'old_harbor' });
    await pressRole('radio', 'Died');

    await pressRole('button', 'Save');

    expect(readCollection(storage, 'expeditions')).toEqual([
      createExpedition({ mapId: 'old_harbor', outcome: 'died' }),
    ]);
  });

  it('deletes an expedition after a confirmation', async () => {
    await openExpedition();
    await pressRole('button', 'Delete expedition');

    await pressRole('button', 'Delete');

    expect(screen.getByRole('heading', { name: 'No expeditions yet' })).toBeOnTheScreen();
  });

  it('keeps the text when the player cancels leaving', async () => {
    await openExpedition();
    await typeText('Notes', 'Solo run');
    await pressRole('button', 'Back');

    await pressRole('button', 'Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Solo run');
  });

  it('leaves without saving when the player discards the changes', async () => {
    await openExpedition();
    await typeText('Notes', 'Solo run');
    await pressRole('button', 'Back');

    await pressRole('button', 'Discard changes');

    expect(screen.getByTestId('expedition-row')).not.toHaveTextContent(/Solo run/);
  });

  it('stores one record when a failed save is repeated', async () => {
    const { storage } = await openNewExpedition();
    storage.capacityBytes = 0;
    await pressRole('button', 'Save');
    await pressRole('button', 'Close');
    storage.capacityBytes = Infinity;

    await pressRole('button', 'Save');

    expect(readCollection(storage, 'expeditions')).toHaveLength(1);
  });

  it('shows "Not found" for an unknown id', async () => {
    await renderApp({ path: '/expeditions/edit?expeditionId=__proto__' });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});
