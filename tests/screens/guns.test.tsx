import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/theme';
import { useProgressStore } from '@/stores/progressStore';

import {
  BUILDER_PATH,
  changeWeapon,
  getSlot,
  queryStatRow,
  renderDraft,
  selectAttachment,
} from '../support/gunBuilderScreen';
import { queryKeepRow } from '../support/keepList';
import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';

const listOptionLabels = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
const listGoalItemIds = () => useProgressStore.getState().goals.map(({ refId }) => refId);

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
