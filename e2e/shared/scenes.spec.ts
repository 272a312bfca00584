import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { listScenes } from '../scenes';
import { test } from '../support/fixtures';
import { openScene } from '../support/scene';

/** Logged by the browser itself: an unrecorded picture, and a header that only a phone may set. */
const BROWSER_MESSAGE_PATTERN =
  /^Failed to load resource|^Refused to set unsafe header "User-Agent"/;

/** A missing value, an unfilled placeholder, a translation key or a snake_case id. */
const RAW_TEXT_PATTERN =
  /\b(NaN|undefined|null|Infinity)\b|\{\{|\b[a-z]+\.[a-zA-Z]+\.[a-zA-Z]+\b|\b[a-z]+_[a-z_]+\b/g;

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

for (const sceneSource of ['sample', 'recorded'] as const) {
  for (const scene of listScenes(sceneSource)) {
    test(`${scene.name} has no defects @${sceneSource}`, async ({ page }) => {
      const loggedErrors: string[] = [];
      page.on('pageerror', (error) => loggedErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !BROWSER_MESSAGE_PATTERN.test(message.text()))
          loggedErrors.push(message.text());
      });

      await openScene(page, scene);

      expect({
        accessibilityViolations: await listSeriousViolations(page),
        rawTexts: (await page.locator('body').innerText()).match(RAW_TEXT_PATTERN) ?? [],
        loggedErrors,
      }).toEqual({ accessibilityViolations: [], rawTexts: [], loggedErrors: [] });
    });
  }
}
