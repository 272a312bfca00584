import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('draws the gain of a stat in proportion to its base value', async ({ page }) => {
  await page.goto('/guns?weaponId=journeyman_i');
  await page.getByTestId('gun-slot-magazine').tap();
  await page.getByRole('radio', { name: /^Banana Mag/ }).tap();

  const row = page.getByRole('group', { name: 'Magazine size: 32 (+8, better)' });
  const measureWidth = (testId: string) =>
    row.getByTestId(testId).evaluate((segment) => segment.clientWidth);

  await expect
    .poll(
      async () => (await measureWidth('stat-bar-change')) / (await measureWidth('stat-bar-base')),
    )
    .toBeCloseTo(8 / 24, 1);
});

test('scrolls to the last attachment on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/guns?weaponId=mongrel_i');
  await page.getByTestId('gun-slot-muzzle').tap();

  await page.getByRole('radio', { name: /^Coil Accelerator/ }).tap();

  await expect(page.getByTestId('gun-slot-muzzle')).toHaveAccessibleName(
    'Muzzle: Coil Accelerator',
  );
});
