import { screen } from '@testing-library/react-native';

import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';

async function searchEnemies(query: string) {
  await renderApp({ path: '/bestiary' });
  await pressRole('button', 'Search');
  await typeText('Search enemies', query);
}

describe('enemy list', () => {
  it('opens an enemy from a search with a typo', async () => {
    await searchEnemies('scorhcer');

    await pressRole('button', /Scorcher/);

    expect(screen.getByText('Fuel tank')).toBeOnTheScreen();
  });

  it('offers to clear a search without results', async () => {
    await searchEnemies('zzzz');

    expect(screen.getByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('links the gear on a boss card', async () => {
    await searchEnemies('colossus');
    await pressRole('tab', 'Bosses');

    await pressRole('button', /Tread Breaker/);

    expect(screen.getByRole('heading', { name: 'Tread Breaker' })).toBeOnTheScreen();
  });
});

describe('enemy detail', () => {
  it('shows the chance and the keep label of a drop', async () => {
    await renderApp({ path: '/bestiary/watcher' });

    expect(screen.getByRole('button', { name: /Watcher Eye/ })).toHaveTextContent(
      /55% chance.*Keep/,
    );
  });

  it('shows its damage modifiers', async () => {
    await renderApp({ path: '/bestiary/drifter' });

    expect(screen.getByText('×2.5')).toBeOnTheScreen();
  });

  it('opens an enemy that a boss tip names', async () => {
    await renderApp({ path: '/bestiary/broodmother' });

    await pressElement(screen.getAllByRole('link', { name: 'Skitter' }).at(-1));

    expect(screen.getByRole('heading', { name: 'Skitter' })).toBeOnTheScreen();
  });

  it('links to no map before any points are loaded', async () => {
    await renderApp({ path: '/bestiary/colossus' });

    expect(screen.queryAllByRole('link')).toEqual([]);
  });

  it('links to its map after the prefetch on Wi-Fi', async () => {
    await renderApp({ path: '/bestiary/colossus', scenario: { network: 'wifi' } });

    expect(screen.getByRole('link')).toHaveAccessibleName('Cinder Flats');
  });

  it('links to its map after a download on mobile data', async () => {
    await renderApp({ path: '/bestiary/colossus' });

    await pressRole('button', 'Download now');

    expect(screen.getByRole('link')).toHaveAccessibleName('Cinder Flats');
  });

  it('links to its map offline, from the cached points', async () => {
    const path = '/bestiary/colossus';
    const { restartApp } = await renderApp({ path, scenario: { network: 'wifi' } });

    await restartApp({ path, scenario: { network: 'offline' } });

    expect(screen.getByRole('link')).toHaveAccessibleName('Cinder Flats');
  });

  it.each(['constructor', '__proto__'])('shows "Not found" for the id %s', async (enemyId) => {
    await renderApp({ path: `/bestiary/${enemyId}` });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});

it('opens an enemy from "Dropped by" on an item', async () => {
  await renderApp({ path: '/items/gnat_rotor' });

  await pressRole('button', /65% chance/);

  expect(screen.getByRole('heading', { name: 'Gnat' })).toBeOnTheScreen();
});
