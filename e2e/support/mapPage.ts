import type { Locator, Page } from '@playwright/test';

import { openScene } from './scene';

export function openMap(page: Page, path: string) {
  return openScene(page, { name: 'map', path });
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
}

export function getMapScale(page: Page) {
  return page
    .getByTestId('pan-zoom-content')
    .evaluate((element) => new DOMMatrix(getComputedStyle(element).transform).a);
}
