import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a sync requests the items once for all datasets that derive from them', async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));

  await page.goto('/');

  await expect(page.getByText(/^Synced today at .* · Patch 2\.3$/)).toBeVisible();
  expect(requestedUrls.filter((url) => url.endsWith('/api/items'))).toHaveLength(1);
});

test('a row whose icon answers 404 shows the fallback glyph and opens its item', async ({
  page,
}) => {
  await page.route('**/rusted_gear.png', (route) => route.fulfill({ status: 404 }));
  await page.goto('/items');
  await page.getByRole('searchbox').fill('rusted gear');

  await page
    .getByRole('button', { name: /^Rusted Gear/ })
    .getByTestId('item-fallback-glyph')
    .tap();

  await expect(page.getByRole('heading', { name: 'Rusted Gear' })).toBeVisible();
});
