import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Opens the collapsible search field of the current screen and enters `query`. */
export async function openSearch(page: Page, t: TFunction, query: string) {
  await page.getByRole('button', { name: t('common.search'), exact: true }).tap();
  await page.getByRole('searchbox').fill(query);
}
