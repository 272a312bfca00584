import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import type { Item } from '@/types/item';

import { fakeGameData } from '../../dev/fakeGameData';
import { SAMPLE_ITEMS } from '../../dev/sample/items';
import { BUILDER_PATH, getSlot, queryStatRow, renderDraft } from '../support/gunBuilderScreen';
import { pressElement, pressRole, renderApp, resumeAppAfter, typeText } from '../support/renderApp';

async function saveBuild(name: string) {
  await pressRole('button', 'Save build');
  await typeText('Build name', name);
  await pressRole('button', 'Save');
}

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
