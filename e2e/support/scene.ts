import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getLocale } from '@/i18n/locale';
import type { Language } from '@/types/language';

import type { DataSource } from './fixtures';

export const ANIMATION_SETTLE_MS = 1200;

/** One state of one route. Screenshots, the accessibility scan and the error check visit every scene. */
export type Scene = {
  name: string;
  /** A link path; on the sample it may carry a scenario query. */
  path: string;
  /** Stored player values by name, such as `progress` or `notes/<id>`. */
  playerValues?: Record<string, unknown>;
  /** True for a scene that shows the loading state, which is otherwise awaited. */
  isLoading?: boolean;
  /** Brings the page into the state. `t` translates labels into the language of the run. */
  prepare?(page: Page, t: TFunction): Promise<unknown>;
};

export type ListScenes = (dataSource: DataSource) => Scene[];

/** Stores `playerValues` before the first launch in `page`; a reload keeps later changes. */
async function seedPlayerValues(page: Page, playerValues: Record<string, unknown>) {
  await page.addInitScript((values) => {
    if (sessionStorage.getItem('isSeeded')) return;
    sessionStorage.setItem('isSeeded', 'true');
    for (const [name, value] of Object.entries(values)) {
      localStorage.setItem(`player/${name}`, JSON.stringify({ version: 1, value }));
    }
  }, playerValues);
}

export async function openScene(page: Page, scene: Scene, language: Language = 'en') {
  const { t } = getLocale(language);
  await seedPlayerValues(page, { settings: { language }, ...scene.playerValues });
  await page.goto(scene.path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  if (!scene.isLoading)
    await page
      .getByRole('progressbar', { name: t('common.loading') })
      .first()
      .waitFor({ state: 'hidden' });
  await scene.prepare?.(page, t);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}
