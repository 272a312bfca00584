import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ListScenes, Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

function tapBuy(page: Page, t: TFunction) {
  return tapButton(page, t('purchase.buyFor', { price: '$2.99' }));
}

const DEFAULT_SCENE: Scene = { name: 'settings', path: '/settings' };

const SAMPLE_ONLY_SCENES: Scene[] = [
  {
    name: 'settings-end',
    path: '/settings',
    prepare: (page, t) =>
      page.getByText(t('settings.unofficialNotice')).evaluate((notice) => notice.scrollIntoView()),
  },
  {
    name: 'settings-language',
    path: '/settings',
    prepare: (page, t) => tapButton(page, new RegExp(`^${t('settings.language')}`)),
  },
  {
    name: 'settings-clear-data',
    path: '/settings',
    prepare: (page, t) => tapButton(page, t('settings.yourData.clear')),
  },
  {
    name: 'settings-ad-free',
    path: '/settings',
    playerValues: { entitlement: { adFree: true } },
  },
  { name: 'settings-sources', path: '/settings/sources' },
  { name: 'settings-first-launch-offline', path: '/settings?network=offline' },
  { name: 'settings-syncing', path: '/settings?source=delay&store=delay', isLoading: true },
  {
    name: 'settings-stale',
    path: '/settings',
    async prepare(page, t) {
      await page.getByText(t('settings.sourceStatus.ok'), { exact: true }).nth(1).waitFor();
      await page.goto('/settings?source=http500');
      await tapButton(page, t('settings.syncNow'));
    },
  },
  { name: 'settings-purchase-pending', path: '/settings?purchase=pending', prepare: tapBuy },
  { name: 'settings-purchase-failed', path: '/settings?purchase=failure', prepare: tapBuy },
  {
    name: 'settings-scenario-sheet',
    path: '/settings',
    prepare: (page) => tapButton(page, /^Dev scenario/),
  },
];

export const listSettingsScenes: ListScenes = (dataSource) =>
  dataSource === 'sample' ? [DEFAULT_SCENE, ...SAMPLE_ONLY_SCENES] : [DEFAULT_SCENE];
