import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { CHROMIUM_LAUNCH_OPTIONS } from '../../../e2e/support/chromium';
import { MAP_LAYOUTS } from '../mapLayouts';
import { BIOMES } from './biomes';
import { renderTerrain } from './renderTerrain';

const OUTPUT_DIRECTORY = path.join(__dirname, '../tiles');

/** Runs in the page. Returns `svg` as a base64 WebP image. */
async function encodeWebp(svg: string): Promise<string> {
  const image = new Image();
  image.src = URL.createObjectURL(new Blob([svg], { type: 'image/svg+xml' }));
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/webp', 0.68).replace(/^.*,/, '');
}

async function generateTiles(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const layout of MAP_LAYOUTS) {
    for (const floorId of layout.floorIds) {
      const tileName = `${layout.id}-${floorId}`;
      const biome = BIOMES[tileName];
      if (!biome) throw new Error(`Tile "${tileName}" has no entry in BIOMES`);
      const webp = await page.evaluate(encodeWebp, renderTerrain(layout, floorId, biome));
      await writeFile(path.join(OUTPUT_DIRECTORY, `${tileName}.webp`), webp, 'base64');
    }
  }
  await browser.close();
}

void generateTiles();
