import { expect, type Request } from '@playwright/test';

import { test } from '../support/fixtures';

/** A screen that loads pictures from each image host. */
const PATHS_BY_IMAGE_HOST = {
  'cdn.arctracker.io': '/keep',
  'raw.githubusercontent.com': '/traders',
  'static.metaforge.app': '/maps/stella_montis',
  // MetaForge's file storage.
  'unhbvkszwhczbjxgetgk.supabase.co': '/bestiary/wasp',
};

const ALLOWED_HOSTS = ['arctracker.io', 'metaforge.app', ...Object.keys(PATHS_BY_IMAGE_HOST)];

const NOTE_TITLE = 'Zanzibar';
const INVENTORY_QUANTITY = '7319';

test('a run with player data sends only bodiless GETs to the sources and their image hosts', async ({
  page,
  baseURL,
}) => {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (new URL(request.url()).origin !== baseURL) requests.push(request);
  });

  await page.goto('/items/rusted_gear');
  await page.getByLabel('Rusted Gear in my stash', { exact: true }).fill(INVENTORY_QUANTITY);
  await page.getByRole('tab', { name: 'Sell' }).tap();
  await page.goto('/notes/edit?linkType=item&linkId=rusted_gear');
  await page.getByLabel('Title', { exact: true }).fill(NOTE_TITLE);
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByRole('heading', { name: 'Keepsack' })).toBeVisible();
  for (const [host, path] of Object.entries(PATHS_BY_IMAGE_HOST)) {
    await Promise.all([page.waitForRequest(`https://${host}/**`), page.goto(path)]);
  }
  await page.goto('/settings');
  await Promise.all([
    page.waitForResponse('**/api/items'),
    page.getByRole('button', { name: 'Sync now' }).tap(),
  ]);

  const hosts = new Set(requests.map((request) => new URL(request.url()).hostname));
  expect(hosts).toEqual(new Set(ALLOWED_HOSTS));
  for (const request of requests) {
    expect([request.method(), request.postData()]).toEqual(['GET', null]);
    const sentText = JSON.stringify([request.url(), request.headers()]).replaceAll(baseURL!, '');
    expect(sentText).not.toMatch(new RegExp(`${NOTE_TITLE}|\\b${INVENTORY_QUANTITY}\\b`));
  }
});
