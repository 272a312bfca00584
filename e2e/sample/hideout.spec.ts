import { expect, type Locator } from '@playwright/test';

import { createProgress } from '../../tests/support/builders';
import { test } from '../support/fixtures';
import { openScene } from '../support/scene';

const LAYOUT_SETTLE_MS = 500;

/** One more Bench Vise makes Armory 1 buildable. */
const playerValues = {
  progress: createProgress({
    inventory: { bench_vise: 3, scrap_metal: 24, lumber: 10 },
    goals: [{ kind: 'hideout', refId: 'armory', targetLevel: 1 }],
  }),
};

/** Half of a 44 pt target: within it, a second tap at the same point hits the same button. */
const MAX_SHIFT = 22;

test.use({ viewport: { width: 320, height: 568 } });

async function measureShiftAfterTap(button: Locator) {
  await button.scrollIntoViewIfNeeded();
  const initialBox = await button.boundingBox();
  await button.tap();
  await button.page().waitForTimeout(LAYOUT_SETTLE_MS);
  const finalBox = await button.boundingBox();
  return Math.abs(finalBox!.y - initialBox!.y);
}

test('a target stepper does not move when its station becomes tracked', async ({ page }) => {
  await openScene(page, { name: 'hideout', path: '/hideout?stationId=munitions_lab' });

  expect(await measureShiftAfterTap(page.getByLabel('Increase Munitions Lab target level'))).toBe(
    0,
  );
});

for (const tabName of ['Stations', 'Missing']) {
  test(`a material stepper on the ${tabName} tab does not move when its level becomes buildable`, async ({
    page,
  }) => {
    await openScene(page, { name: 'hideout', path: '/hideout?stationId=armory', playerValues });
    await page.getByRole('tab', { name: tabName }).tap();

    expect(
      await measureShiftAfterTap(page.getByLabel('Increase Bench Vise in my stash')),
    ).toBeLessThan(MAX_SHIFT);
  });
}
