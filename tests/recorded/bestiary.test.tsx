import { screen } from '@testing-library/react-native';

import { rankWeaponsAgainstArmor } from '@/domain/bestiary/armorRanking';
import { isBoss } from '@/domain/bestiary/enemies';
import { buildLootTable } from '@/domain/bestiary/enemyDrops';
import type { Catalog } from '@/domain/catalog';
import type { Enemy } from '@/types/enemy';

import { loadCatalog } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

const gameData = createRecordedGameData();
let catalog: Catalog;
let enemies: Enemy[];

beforeAll(async () => {
  catalog = await loadCatalog(gameData);
  enemies = (await gameData.fetchEnemies()).records;
});

it('maps all 26 enemies', () => {
  expect(enemies).toHaveLength(26);
});

it('joins every drop to a catalog item', () => {
  const rows = enemies.flatMap((enemy) => buildLootTable(enemy, catalog));

  expect(rows.filter(({ item }) => !item)).toEqual([]);
});

it('has four enemies without loot', () => {
  const enemyIds = enemies.filter(({ loot }) => loot.length === 0).map(({ id }) => id);

  expect(enemyIds).toEqual(['frigate', 'bully', 'hydra', 'skulker']);
});

it('has four bosses', () => {
  expect(enemies.filter(isBoss).map(({ id }) => id)).toEqual([
    'turbine',
    'bully',
    'matriarch',
    'queen',
  ]);
});

it('recommends only catalog items as gear', () => {
  const gearItemIds = enemies.filter(isBoss).flatMap(({ strategy }) => strategy.gearItemIds);

  expect(gearItemIds.filter((itemId) => !catalog.itemsById.has(itemId))).toEqual([]);
});

it('ranks the Jupiter first against armor', async () => {
  const [best] = rankWeaponsAgainstArmor(
    (await gameData.fetchWeapons()).records,
    catalog.itemsById,
  );

  expect(best).toMatchObject({ item: { id: 'jupiter' }, armorMultiplier: 3 });
});

it('shows no percentage for the loot of the Bastion', async () => {
  await renderApp({ path: '/bestiary/bastion', services: { gameData } });

  expect(screen.getByRole('button', { name: /Bastion Cell/ })).not.toHaveTextContent(/%/);
});

it('shows a notice for the empty loot table of the Hydra', async () => {
  await renderApp({ path: '/bestiary/hydra', services: { gameData } });

  expect(screen.getByText('No loot is listed for this enemy yet.')).toBeOnTheScreen();
});
