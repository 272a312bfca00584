import { expect, type Page } from '@playwright/test';

import { hasIntersection } from '@/domain/maps/geometry';
import type { Bounds } from '@/types/geometry';

import { test } from '../support/fixtures';
import { getCenter, openMap } from '../support/mapPage';

const ZOOM_STEP_COUNT = 5;
const ZOOM_SETTLE_MS = 800;

function listRenderedBounds(page: Page, selector: string) {
  return page.locator(selector).evaluateAll((elements) =>
    elements.map((element): Bounds => {
      const { left, top, right, bottom } = element.getBoundingClientRect();
      return [left, top, right, bottom];
    }),
  );
}

test('centres a search result above its sheet', async ({ page }) => {
  await openMap(page, '/maps/dam_battlegrounds');
  const marker = page.getByTestId('map-marker-selected');

  await page.getByRole('searchbox').fill('water treatment elev');
  await page.getByRole('searchbox').press('Enter');

  await expect(page.getByRole('button', { name: 'Add a note' })).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getCenter(marker)).toEqual({ x: 195, y: 422 });
  const markerBox = (await marker.boundingBox())!;
  const sheetBox = (await page.getByTestId('map-sheet').boundingBox())!;
  expect(sheetBox.y).toBeGreaterThan(markerBox.y + markerBox.height);
});

test('mounts at most 150 markers at every zoom on Dam', async ({ page }) => {
  await openMap(page, '/maps/dam_battlegrounds');

  for (let step = 0; step <= ZOOM_STEP_COUNT; step++) {
    const markerCount = await page.getByTestId(/^map-marker-/).count();
    expect(markerCount).toBeGreaterThan(0);
    expect(markerCount).toBeLessThanOrEqual(150);
    await page.getByRole('button', { name: 'Zoom in' }).click();
    await page.waitForTimeout(ZOOM_SETTLE_MS);
  }
});

test('draws no marker over a rendered area label', async ({ page }) => {
  await openMap(page, '/maps/dam_battlegrounds');
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await page.getByTestId('map-area-label').first().waitFor();
  await page.waitForTimeout(ZOOM_SETTLE_MS);

  const labels = await listRenderedBounds(page, '[data-testid="map-area-label"]');
  const markers = await listRenderedBounds(page, '[data-testid^="map-marker-"] > *');

  expect(
    labels.filter((label) => markers.some((marker) => hasIntersection(label, marker))),
  ).toEqual([]);
});
