import { expect, type Locator, type Page } from '@playwright/test';

import { test as appTest } from '../support/fixtures';

const LABELS_BY_ITEM_NAME = {
  'Rusted Gear': 'Keep',
  'Music Box': 'Sell',
  'Queen Reactor': 'Keep',
  'Wasp Driver': 'Keep',
  'Metal Parts': 'Keep',
  'Rusted Tools': 'Keep',
  'Silver Teaspoon Set': 'Sell',
  'Compensator II': 'Sell',
  Chandelier: 'Scrap',
  'Anvil IV': 'Sell',
};

/** Typing and scrolling are not counted. */
type TapCounter = { tapCount: number; tapElement(locator: Locator): Promise<void> };

const test = appTest.extend<{ player: TapCounter }>({
  async player({ page }, provideFixture) {
    await page.goto('/');
    await page.getByText(/^Synced today/).waitFor();
    await provideFixture({
      tapCount: 0,
      async tapElement(locator) {
        await locator.tap();
        this.tapCount++;
      },
    });
  },
});

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Unlike `fill`, requires `field` to have the focus, so that the tap that focuses it is counted. */
async function typeText(field: Locator, text: string) {
  await expect(field).toBeFocused();
  await field.page().keyboard.insertText(text);
}

test('shows the labels of ten items in 10 taps', async ({ page, player }) => {
  await player.tapElement(getButton(page, /Search an item/));

  for (const [index, [name, expectedLabel]] of Object.entries(LABELS_BY_ITEM_NAME).entries()) {
    if (index > 0) await player.tapElement(getButton(page, 'Clear search'));
    await typeText(page.getByRole('searchbox'), name);

    const row = page
      .getByTestId('item-row')
      .filter({ visible: true, has: page.getByText(name, { exact: true }) });
    await expect(row.getByText(expectedLabel, { exact: true })).toBeInViewport();
  }
  expect(player.tapCount).toBe(10);
});

test('shows the shortfall of Gunsmith 3 from level 2 in 4 taps', async ({ page, player }) => {
  await player.tapElement(getButton(page, /^Hideout,/));
  await getButton(page, 'Gear Bench').hover();
  await page.mouse.wheel(0, 2000);
  await player.tapElement(getButton(page, 'Increase Gunsmith built level'));
  await player.tapElement(getButton(page, 'Increase Gunsmith built level'));
  await player.tapElement(getButton(page, 'Gunsmith'));

  await expect(page.getByTestId('station-level-weapon_bench-3')).toContainText(
    /Rusted Gear\s*3 short of 3/,
  );
  expect(player.tapCount).toBe(4);
});

test('completes 40 quests in 6 taps', async ({ page, player }) => {
  await player.tapElement(page.getByRole('tab', { name: 'Quests' }));
  await player.tapElement(getButton(page, 'Search'));
  await typeText(page.getByRole('searchbox'), 'fray');
  await player.tapElement(getButton(page, /^Into the Fray/));
  await player.tapElement(getButton(page, 'I’m on this quest'));
  await player.tapElement(getButton(page, 'Mark 39 quests done'));
  await player.tapElement(getButton(page, 'Complete'));

  await expect(page.getByText(/^Completed Into the Fray/)).toBeVisible();
  await page.goto('/quests');
  await expect(page.getByRole('radio', { name: /^Done/ })).toHaveAccessibleName('Done 40');
  expect(player.tapCount).toBe(6);
});

test('opens a farming route for Rusted Gear in 4 taps', async ({ page, player }) => {
  await player.tapElement(getButton(page, /^Farming,/));
  await player.tapElement(getButton(page, 'Search'));
  await typeText(page.getByRole('searchbox'), 'rusted gear');
  await player.tapElement(getButton(page, /^Rusted Gear/));
  await expect(page.getByRole('link', { name: 'Power Generation Complex' })).toBeVisible();
  await player.tapElement(getButton(page, 'Open route on map'));

  await expect(page.getByTestId('map-sheet')).toContainText('Farming route');
  expect(player.tapCount).toBe(4);
});

test('adds the materials of a gun with two attachments to the keep list in 8 taps', async ({
  page,
  player,
}) => {
  await player.tapElement(getButton(page, /^Gun builder,/));
  await player.tapElement(getButton(page, 'Choose a weapon'));
  await player.tapElement(page.getByRole('radio', { name: 'Renegade II', exact: true }));
  await player.tapElement(page.getByTestId('gun-slot-muzzle'));
  await player.tapElement(page.getByRole('radio', { name: /^Compensator II ·/ }));
  await player.tapElement(page.getByTestId('gun-slot-magazine'));
  await player.tapElement(page.getByRole('radio', { name: /^Extended Medium Mag II ·/ }));
  await player.tapElement(getButton(page, 'Track parts'));

  await expect(page.getByText('Tracking 3 parts')).toBeVisible();
  await page.goto('/keep');
  await expect(page.getByTestId('keep-row-medium_gun_parts')).toContainText(
    'Needed 5 for your goals',
  );
  expect(player.tapCount).toBe(8);
});

test('logs an expedition in 5 taps', async ({ page, player }) => {
  const lootField = page.getByRole('textbox', { name: 'Loot value' });

  await player.tapElement(getButton(page, /^Expeditions,/));
  await player.tapElement(getButton(page, 'Log expedition'));
  await player.tapElement(page.getByRole('radio', { name: 'Dam Battlegrounds' }));
  await player.tapElement(lootField);
  await typeText(lootField, '35700');
  await player.tapElement(getButton(page, 'Save'));

  await expect(page.getByTestId('expedition-row')).toContainText(
    /Dam Battlegrounds.*Extracted.*35,700/,
  );
  expect(player.tapCount).toBe(5);
});
