import { expect, type Locator, type Page } from '@playwright/test';

import { test } from '../support/fixtures';
import { performPan, performPinch } from '../support/gestures';

const SETTLE_MS = 1500;

async function openGraph(page: Page) {
  await page.goto('/items/gear_assembly/graph');
  const node = page.getByRole('button', { name: /^Scrap Metal: Gear Assembly uses/ });
  await node.waitFor();
  await page.waitForTimeout(SETTLE_MS);
  return node;
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width };
}

/** Taps `node` and returns the number of distinct positions that it is drawn at afterwards. */
function countPositionsAfterTap(node: Locator) {
  return node.evaluate(async (element: HTMLElement, durationMs) => {
    const positions = new Set<number>();
    element.click();
    for (const startMs = performance.now(); performance.now() - startMs < durationMs;) {
      await new Promise(requestAnimationFrame);
      positions.add(Math.round(element.getBoundingClientRect().y));
    }
    return positions.size;
  }, SETTLE_MS);
}

test('a tapped node animates to the centre', async ({ page }) => {
  expect(await countPositionsAfterTap(await openGraph(page))).toBeGreaterThan(3);
});

test('a tapped node moves in the first frame', async ({ page }) => {
  const node = await openGraph(page);

  const distance = await node.evaluate(async (element: HTMLElement) => {
    const startX = element.getBoundingClientRect().x;
    element.click();
    await new Promise(requestAnimationFrame);
    return element.getBoundingClientRect().x - startX;
  });

  expect(distance).toBeGreaterThan(5);
});

test('a tapped node jumps to the centre under Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await countPositionsAfterTap(await openGraph(page))).toBeLessThanOrEqual(3);
});

test('a pinch zooms about the fingers', async ({ page }) => {
  const node = await openGraph(page);
  const before = await getCenter(node);

  await performPinch(page, before, 15, 70);

  const after = await getCenter(node);
  expect(after.width).toBeGreaterThan(before.width * 1.5);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(10);
});

test('Fit to screen reverts a pan', async ({ page }) => {
  const node = await openGraph(page);
  const before = await getCenter(node);
  await performPan(page, { x: 200, y: 600 }, { x: 300, y: 600 });
  expect((await getCenter(node)).x).toBeGreaterThan(before.x + 50);

  // Chromium can discard a tap that follows a fling, so this uses the mouse.
  await page.getByRole('button', { name: 'Fit to screen' }).click();

  await expect.poll(async () => (await getCenter(node)).x).toBeCloseTo(before.x, 0);
});
