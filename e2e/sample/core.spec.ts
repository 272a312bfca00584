import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('the Home search field opens Items with the field focused', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: /Search an item/ }).tap();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('clearing the search keeps the focus, so each further item takes one tap', async ({
  page,
}) => {
  await page.goto('/items');
  await page.getByRole('searchbox').fill('bench vise');

  await page.getByRole('button', { name: 'Clear search' }).tap();
  await page.keyboard.type('broken radio');

  await expect(page.getByText('Recycle 150 vs sell 100')).toBeVisible();
});

test('a filter sheet opens again after it was closed', async ({ page }) => {
  await page.goto('/items');
  await page.getByRole('button', { name: 'Rarity' }).tap();
  await page.getByRole('radio', { name: 'Epic' }).tap();
  await expect(page.getByRole('radiogroup')).toBeHidden();

  await page.getByRole('button', { name: 'Epic', exact: true }).tap();

  await expect(page.getByRole('radio', { name: 'Epic' })).toBeChecked();
});

test('a stepper stays in position while taps cover the demand', async ({ page }) => {
  await page.goto('/keep');
  await page.getByRole('button', { name: 'Search', exact: true }).tap();
  await page.getByRole('searchbox').fill('bench vise');
  const button = page.getByRole('button', { name: 'Increase Bench Vise in my stash' });
  await button.tap();
  const initialBox = await button.boundingBox();

  for (let tapCount = 1; tapCount < 4; tapCount++) await button.tap();

  await expect(page.getByRole('button', { name: /Hold 4/ })).toBeVisible();
  expect(await button.boundingBox()).toEqual(initialBox);
});

test('Back from a linked screen leads to Home', async ({ page }) => {
  await page.goto('/items/bench_vise');

  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await expect(page.getByRole('heading', { name: 'Keepsack' })).toBeVisible();
});
