import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('fits all trader tabs on a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/traders');

  await expect(page.getByRole('tab', { name: 'Vesper' })).toBeInViewport({ ratio: 1 });
});

test('opens the last accepted item from the sheet of a value barter', async ({ page }) => {
  await page.goto('/traders?traderId=vesper');
  await page.getByTestId('offer-vesper/directors_badge-barter').tap();

  await page.getByTestId('barter-cost-items').getByRole('button').last().tap();

  await expect(page).toHaveURL(/\/items\/gold_bar$/);
});
