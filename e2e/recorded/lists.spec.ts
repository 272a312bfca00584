import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';

const LIST_SETTLE_MS = 400;
const LAST_BLUEPRINT = 'Tactical Mk. 3 (Defensive) Blueprint';

function getRows(page: Page, testId: string | RegExp = 'item-row') {
  return page.getByTestId(testId).filter({ visible: true });
}

function getItemName(page: Page, name: string) {
  return getRows(page).getByText(name, { exact: true });
}

async function scrollToItem(page: Page, name: string) {
  await getRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(getItemName(page, name)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
}

test('the item list scrolls past its first rows to the last item', async ({ page }) => {
  await page.goto('/items');

  await scrollToItem(page, 'Zipline');

  await expect(getItemName(page, 'Zipline')).toBeInViewport();
});

test('clearing a search restores the scroll position of the item list', async ({ page }) => {
  await page.goto('/items');
  await scrollToItem(page, 'Zipline');
  await page.getByRole('searchbox').fill('rusted');

  await page.getByRole('button', { name: 'Clear search' }).tap();

  await expect(getItemName(page, 'Zipline')).toBeInViewport();
});

test('search results fill the screen', async ({ page }) => {
  await page.goto('/items');

  await page.getByRole('searchbox').fill('blueprint');

  await expect(getRows(page).nth(4)).toBeInViewport();
});

test('search results with short rows fill the screen', async ({ page }) => {
  await page.goto('/farming');
  await page.getByRole('button', { name: 'Search', exact: true }).tap();

  await page.getByRole('searchbox').fill('blueprint');

  await expect(getRows(page, 'farming-row').nth(9)).toBeInViewport();
});

test('search results mount only the visible rows after their heights change', async ({ page }) => {
  // At this height, the viewport ends between the old and the new offset of a row.
  await page.setViewportSize({ width: 390, height: 797 });
  await page.goto('/items');

  for (const query of ['ste', 's', 'c', 'com', 'c', 'r', 'ru']) {
    await page.getByRole('searchbox').fill(query);
    await page.waitForTimeout(LIST_SETTLE_MS);
  }

  await expect(getRows(page)).toHaveCount(5);
});

test('search results scroll to the last match', async ({ page }) => {
  await page.goto('/items');
  await page.getByRole('searchbox').fill('blueprint');

  await scrollToItem(page, LAST_BLUEPRINT);

  await expect(getItemName(page, LAST_BLUEPRINT)).toBeInViewport();
});

test('a new query returns scrolled results to the best match', async ({ page }) => {
  await page.goto('/items');
  await page.getByRole('searchbox').fill('blueprint');
  await scrollToItem(page, LAST_BLUEPRINT);

  await page.getByRole('searchbox').fill('r');

  await expect(getItemName(page, 'Rope')).toBeInViewport();
});

test('a stash field keeps the focus when the keyboard covers its row', async ({ page }) => {
  await page.goto('/keep');
  const field = getRows(page, /^keep-row-/)
    .nth(4)
    .getByRole('textbox');
  await field.focus();

  await page.setViewportSize({ width: 390, height: 400 });
  await page.keyboard.type('1', { delay: 500 });

  await expect(field).toBeFocused();
});
