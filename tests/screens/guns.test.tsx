import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { DAY_MS } from '@/constants/time';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { fakeGameData } from '../../dev/fakeGameData';
import { SAMPLE_ITEMS } from '../../dev/sample/items';
import { changeWeapon, queryStatRow, selectAttachment } from '../support/gunBuilderScreen';
import { queryKeepRow } from '../support/keepList';
import { pressElement, pressRole, renderApp, resumeAppAfter, typeText } from '../support/renderApp';

const BUILDER_PATH = '/guns?weaponId=mongrel_i';

const getSlot = (slotId: string) => screen.getByTestId(`gun-slot-${slotId}`);
const listOptionLabels = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
const listGoalItemIds = () => useProgressStore.getState().goals.map(({ refId }) => refId);

async function renderDraft(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ path: BUILDER_PATH, ...options });
  await selectAttachment('magazine', 'Banana Mag');
  return app;
}

async function saveBuild(name: string) {
  await pressRole('button', 'Save build');
  await typeText('Build name', name);
  await pressRole('button', 'Save');
}

describe('weapon picker', () => {
  it('starts a build from the empty state', async () => {
    await renderApp({ path: '/guns' });

    await pressRole('button', 'Choose a weapon');
    await pressRole('radio', 'Mongrel III');

    expect(queryStatRow('Magazine size')).toHaveAccessibleName('Magazine size: 26');
  });

  it('finds a tier that is typed as a digit', async () => {
    await renderApp({ path: '/guns' });
    await pressRole('button', 'Choose a weapon');

    await typeText('Search weapons', 'heron 2');

    expect(listOptionLabels()).toEqual(['Heron II']);
  });

  it('keeps an attachment that fits the new weapon', async () => {
    await renderDraft();

    await changeWeapon('Halcyon II');

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });

  it('removes an attachment that does not fit the new weapon', async () => {
    await renderDraft();

    await changeWeapon('Sparrow II');

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Empty');
  });

  it('restores the removed attachment on Undo', async () => {
    await renderDraft();
    await changeWeapon('Sparrow II');

    await pressElement(screen.getByText('Undo'));

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });
});

describe('slots and stats', () => {
  it('lists only the compatible attachments, with their modifiers', async () => {
    await renderApp({ path: '/guns?weaponId=thresher_i' });

    await pressElement(getSlot('magazine'));

    expect(listOptionLabels()).toEqual([
      'No attachment',
      'Shell Tube · Magazine size: +2, better · 0.3 kg',
    ]);
  });

  it('adds a modifier to a base stat', async () => {
    await renderDraft();

    expect(queryStatRow('Magazine size')).toHaveAccessibleName('Magazine size: 26 (+8, better)');
  });

  it('restores the base stat when the slot is emptied', async () => {
    await renderDraft();

    await selectAttachment('magazine', 'No attachment');

    expect(queryStatRow('Magazine size')).toHaveAccessibleName('Magazine size: 18');
  });

  it('reports added weight as a drawback', async () => {
    await renderDraft();

    expect(queryStatRow('Weight')).toHaveAccessibleName(/\(\+0\.35, worse\)$/);
  });

  it.each([
    ['−16%', 'primary'],
    ['+10%', 'error'],
  ] as const)('colours %s by its benefit, as %s', async (amount, colorName) => {
    await renderApp({ path: BUILDER_PATH });

    await selectAttachment('muzzle', 'Ported Brake');

    expect(screen.getByText(amount)).toHaveStyle({ color: COLORS[colorName] });
  });

  it('omits the damage of a launcher', async () => {
    await renderApp({ path: '/guns?weaponId=bellringer_i' });

    expect(queryStatRow('Fire rate')).toBeOnTheScreen();
    expect(queryStatRow('Damage')).toBeNull();
  });
});

describe('Track parts', () => {
  it('adds the materials to the keep list', async () => {
    await renderDraft({ progress: { demandScope: 'tracked', inventory: { mongrel_i: 1 } } });

    await pressRole('button', 'Track parts');
    await pressRole('button', 'Keep list');

    expect(queryKeepRow('steel_ingot')).toHaveTextContent(/Needed 1 for tracked goals/);
  });

  it('reserves a part that is in the inventory, also after a restart', async () => {
    const { restartApp } = await renderDraft({ progress: { inventory: { banana_mag: 1 } } });

    await pressRole('button', 'Track parts');
    await restartApp({ path: '/items/banana_mag' });

    expect(screen.getByText(/^Hold 1 for your goals/)).toBeOnTheScreen();
  });

  it('offers no consumption of an owned part on its goal card', async () => {
    const { restartApp } = await renderDraft({ progress: { inventory: { banana_mag: 1 } } });

    await pressRole('button', 'Track parts');
    await restartApp({ path: '/goals' });

    expect(screen.getAllByText('Gun build part')).toHaveLength(2);
    expect(screen.queryByText('Done, use up the materials')).toBeNull();
  });

  it('is disabled once every part is tracked', async () => {
    await renderDraft();

    await pressRole('button', 'Track parts');

    expect(screen.getByRole('button', { name: 'Tracked' })).toBeDisabled();
  });

  it('removes only the added goals on Undo', async () => {
    await renderDraft({
      progress: { goals: [{ kind: 'craft', refId: 'banana_mag', quantity: 2 }] },
    });
    await pressRole('button', 'Track parts');

    await pressElement(screen.getByText('Undo'));

    expect(listGoalItemIds()).toEqual(['banana_mag']);
  });
});

describe('link to a weapon', () => {
  it('opens the builder from item detail', async () => {
    await renderApp({ path: '/items/heron_ii' });

    await pressRole('button', 'Build this gun');

    expect(queryStatRow('Damage')).toHaveAccessibleName('Damage: 58');
  });

  it('keeps unsaved changes when the player cancels', async () => {
    const { restartApp } = await renderDraft();
    await restartApp({ path: '/guns?weaponId=sparrow_i' });

    await pressRole('button', 'Cancel');

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });

  it('replaces unsaved changes when the player confirms', async () => {
    const { restartApp } = await renderDraft();
    await restartApp({ path: '/guns?weaponId=sparrow_i' });

    await pressRole('button', 'Discard changes');

    expect(screen.getByRole('link', { name: 'Sparrow I' })).toBeOnTheScreen();
  });

  it('continues a draft of the same weapon', async () => {
    const { restartApp } = await renderDraft();

    await restartApp({ path: BUILDER_PATH });

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });

  it('starts a new build instead of editing the saved one', async () => {
    const { restartApp } = await renderDraft();
    await saveBuild('Night raid');

    await restartApp({ path: '/guns?weaponId=sparrow_i' });

    expect(screen.getByRole('heading', { name: 'Gun builder' })).toBeOnTheScreen();
  });

  it.each(['constructor', '__proto__', 'scrap_metal'])(
    'shows "Not found" for weaponId=%s',
    async (weaponId) => {
      await renderApp({ path: `/guns?weaponId=${weaponId}` });

      expect(screen.getByText('Not found')).toBeOnTheScreen();
    },
  );
});

describe('saved builds', () => {
  async function saveBuildAndRemoveItem(itemId: string) {
    let items: Item[] = SAMPLE_ITEMS;
    await renderDraft({
      services: { gameData: { ...fakeGameData, fetchItems: async () => ({ records: items }) } },
    });
    await saveBuild('Night raid');
    items = items.filter(({ id }) => id !== itemId);
    await resumeAppAfter(DAY_MS);
  }

  it('keeps the draft across a restart', async () => {
    const { restartApp } = await renderDraft();

    await restartApp({ path: '/guns' });

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });

  it('loads a saved build after a restart', async () => {
    const { restartApp } = await renderDraft();
    await saveBuild('Night raid');
    await restartApp({ path: '/guns' });
    await pressRole('button', 'Saved builds');
    await pressRole('button', 'New build');

    await pressRole('button', 'Saved builds');
    await pressElement(screen.getByTestId('saved-build'));

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag');
  });

  it('marks an attachment that a patch removed', async () => {
    await saveBuildAndRemoveItem('banana_mag');

    expect(getSlot('magazine')).toHaveAccessibleName('Magazine: Banana Mag · Removed from game');
  });

  it('marks a weapon that a patch removed', async () => {
    await saveBuildAndRemoveItem('mongrel_i');

    expect(screen.getByTestId('screen-scroll-view')).toHaveTextContent(
      /^Mongrel I.*Removed from game/,
    );
  });
});
