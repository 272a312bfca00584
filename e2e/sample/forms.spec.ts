import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const KEYBOARD_HEIGHT = 260;

const TEXT_FIELDS = [
  { path: '/expeditions/edit', label: 'Loot value' },
  { path: '/expeditions/edit', label: 'Notes' },
  { path: '/notes/edit', label: 'Title' },
  { path: '/notes/edit', label: 'Note' },
];

test.use({ viewport: SMALL_VIEWPORT });

for (const { path, label } of TEXT_FIELDS) {
  test(`keeps "${label}" and Save visible when the screen shrinks by a keyboard's height`, async ({
    page,
  }) => {
    await page.goto(path);
    const field = page.getByRole('textbox', { name: label, exact: true });
    await field.tap();

    await page.setViewportSize({
      ...SMALL_VIEWPORT,
      height: SMALL_VIEWPORT.height - KEYBOARD_HEIGHT,
    });

    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });
}

test('gives a calendar day a 44 pt touch target on the narrowest screen', async ({ page }) => {
  await page.goto('/expeditions/edit');
  await page.getByTestId('date-field').tap();

  const day = page.getByRole('radio', { name: 'Tuesday, November 3, 2026' });

  await expect(day).toHaveCSS('width', '44px');
  await expect(day).toHaveCSS('height', '44px');
});
