import { listScenes } from './scenes';
import { test } from './support/fixtures';
import { openScene } from './support/scene';

const DEVICES = [
  { language: 'en', viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
  { language: 'de', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { language: 'ja', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  { language: 'ru', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
] as const;

for (const sceneSource of ['sample', 'recorded'] as const) {
  for (const { language, viewport, insets } of DEVICES) {
    for (const scene of listScenes(sceneSource)) {
      test(`${language}/${scene.name} @${sceneSource}`, async ({ page }) => {
        await page.setViewportSize(viewport);
        const session = await page.context().newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScene(page, scene, language);
        await page.screenshot({
          path: `build/screenshots/${sceneSource}/${language}/${scene.name}.png`,
        });
      });
    }
  }
}
