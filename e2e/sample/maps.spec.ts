import { expect, type Page } from '@playwright/test';

import { getDistance } from '@/domain/maps/geometry';

import { test } from '../support/fixtures';
import { performPinch } from '../support/gestures';
import { getCenter, getMapScale, openMap } from '../support/mapPage';

const MAP_PATH = '/maps/cinder_flats';
const FRAMES_PER_SECOND = 60;
const PAN_FRAME_COUNT = 60;
/** No marker is here in the first view. */
const EMPTY_POSITION = { x: 36, y: 200 };

function getExtractMarker(page: Page) {
  return page.getByRole('button', { name: 'Slag Works Lift · Extract' });
}

/** Runs in the page. React reports each commit to the DevTools hook, in production builds too. */
function installCommitCounter() {
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => globalThis.commitCount++,
  };
}

/** Drags down with the mouse. Explicit timestamps make the velocity independent of the machine. */
async function dragMap(page: Page, distance: number, frameCount: number) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', frame: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      x: EMPTY_POSITION.x,
      y: EMPTY_POSITION.y + (distance * frame) / frameCount,
      timestamp: startSeconds + frame / FRAMES_PER_SECOND,
    });

  await sendEvent('mousePressed', 0);
  for (let frame = 1; frame <= frameCount; frame++) await sendEvent('mouseMoved', frame);
  return { releaseDrag: () => sendEvent('mouseReleased', frameCount) };
}

test('pans without a React commit for each frame', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  await openMap(page, MAP_PATH);
  const startCenter = await getCenter(getExtractMarker(page));
  const startCount = await page.evaluate(() => globalThis.commitCount);

  await dragMap(page, 180, PAN_FRAME_COUNT);

  expect(startCount).toBeGreaterThan(0);
  expect((await getCenter(getExtractMarker(page))).y - startCenter.y).toBeGreaterThan(150);
  expect((await page.evaluate(() => globalThis.commitCount)) - startCount).toBeLessThanOrEqual(
    PAN_FRAME_COUNT / 10,
  );
});

test('keeps moving after a pan is released', async ({ page }) => {
  await openMap(page, MAP_PATH);
  const startCenter = await getCenter(getExtractMarker(page));

  const { releaseDrag } = await dragMap(page, 100, 20);
  await releaseDrag();

  await expect
    .poll(async () => (await getCenter(getExtractMarker(page))).y - startCenter.y)
    .toBeGreaterThan(100);
});

test('pinches about the fingers', async ({ page }) => {
  await openMap(page, MAP_PATH);
  const focus = await getCenter(getExtractMarker(page));
  const startScale = await getMapScale(page);

  await performPinch(page, focus, 50, 150);

  expect(await getMapScale(page)).toBeGreaterThan(startScale * 1.8);
  expect(getDistance(await getCenter(getExtractMarker(page)), focus)).toBeLessThan(20);
});

test('keeps the size of a marker while zooming', async ({ page }) => {
  await openMap(page, MAP_PATH);

  await performPinch(page, await getCenter(getExtractMarker(page)), 50, 150);

  await expect
    .poll(async () => (await getExtractMarker(page).boundingBox())!.width)
    .toBeCloseTo(44, 0);
});

test('doubles the scale on a double tap', async ({ page }) => {
  await openMap(page, MAP_PATH);
  const startScale = await getMapScale(page);

  await page.mouse.dblclick(EMPTY_POSITION.x, EMPTY_POSITION.y);

  await expect.poll(() => getMapScale(page)).toBeCloseTo(startScale * 2);
});

test('opens the sheet of a tapped marker', async ({ page }) => {
  await openMap(page, MAP_PATH);

  await getExtractMarker(page).tap();

  await expect(page.getByRole('heading', { name: 'Slag Works Lift' })).toBeInViewport();
});
