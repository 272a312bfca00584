import type { Page } from '@playwright/test';

import type { Point } from '@/types/geometry';

const STEP_COUNT = 12;
const FRAME_MS = 16;

/** Moves one finger along each of `paths` at the same time. */
async function moveTouches(page: Page, paths: [from: Point, to: Point][], stepCount = STEP_COUNT) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / stepCount,
      y: from.y + ((to.y - from.y) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function performPan(page: Page, from: Point, to: Point, stepCount?: number) {
  return moveTouches(page, [[from, to]], stepCount);
}

/** Pinches vertically about `focus`, from `startRadius` to `endRadius`. */
export function performPinch(page: Page, focus: Point, startRadius: number, endRadius: number) {
  return moveTouches(
    page,
    [-1, 1].map((sign) => [
      { x: focus.x, y: focus.y + sign * startRadius },
      { x: focus.x, y: focus.y + sign * endRadius },
    ]),
  );
}
