import { expect, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { performPan } from '../support/gestures';
import { openScene } from '../support/scene';

const FULLY_VISIBLE = { ratio: 0.99 };

function openPlanner(page: Page, ranks = {}) {
  const skillBuilds = { builds: [], draft: { ranks, bonusPoints: 0 } };
  return openScene(page, { name: 'skills', path: '/skills', playerValues: { skillBuilds } });
}

async function panDownFromRoot(page: Page) {
  const { x, y, width } = (await page.getByTestId('skill-node-thick_skin').boundingBox())!;
  const start = { x: x + width / 2, y: y + 10 };
  await performPan(page, start, { x: start.x, y: start.y + 320 });
}

test('fits a whole branch on the screen', async ({ page }) => {
  await openPlanner(page);

  await expect(page.getByTestId('skill-node-thick_skin')).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByTestId('skill-node-immovable')).toBeInViewport(FULLY_VISIBLE);
});

test('gives every node a touch target of at least 44 pt', async ({ page }) => {
  await openPlanner(page);

  const heights = await page
    .getByTestId(/^skill-node-/)
    .evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().height));

  expect(heights.filter((height) => height >= 44)).toHaveLength(16);
});

test('deallocates a node on a long press, and adds no rank on release', async ({ page }) => {
  await openPlanner(page, { thick_skin: 1, porter: 3 });

  await page.getByTestId('skill-node-porter').click({ delay: 1000 });

  await expect(page.getByTestId('skill-points')).toHaveText('1 / 70 points');
});

test.describe('at 320×568', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('opens on the five lowest rows', async ({ page }) => {
    await openPlanner(page);

    await expect(page.getByTestId('skill-node-fast_charge')).toBeInViewport(FULLY_VISIBLE);
  });

  test('pans to the top row', async ({ page }) => {
    await openPlanner(page);

    await panDownFromRoot(page);

    await expect(page.getByTestId('skill-node-immovable')).toBeInViewport(FULLY_VISIBLE);
  });

  test('adds no rank when a pan starts on a node', async ({ page }) => {
    await openPlanner(page);

    await panDownFromRoot(page);

    await expect(page.getByTestId('skill-points')).toHaveText('0 / 70');
  });

  test('shows the whole branch without a gesture', async ({ page }) => {
    await openPlanner(page);

    await page.getByRole('button', { name: 'Show the whole branch' }).tap();

    await expect(page.getByTestId('skill-node-immovable')).toBeInViewport(FULLY_VISIBLE);
  });
});
