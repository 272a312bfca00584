import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setScenario } from '../../dev/scenario';
import { finishCameraAnimation, listMarkerLabels, renderMap } from '../support/mapScreen';
import { pressRole, renderApp } from '../support/renderApp';
import { renderTestMap } from '../support/testMap';

describe('map picker', () => {
  it('shows a picture of every map', async () => {
    await renderApp({ path: '/maps' });

    expect(screen.getAllByTestId('map-preview', { includeHiddenElements: true })).toHaveLength(6);
  });

  it('opens a map', async () => {
    await renderApp({ path: '/maps' });

    await pressRole('button', /Glasswood/);

    expect(screen.getByLabelText('Search Glasswood')).toBeOnTheScreen();
  });

  it('counts the active quests of a map', async () => {
    const quests = { first_light: { status: 'active' as const, objectiveCounts: {} } };
    await renderApp({ path: '/maps', progress: { quests } });

    expect(screen.getByRole('button', { name: /Cinder Flats/ })).toHaveTextContent(
      /1 active quest/,
    );
  });
});

describe('map filters', () => {
  it('starts with the points of an ordinary raid on the top floor', async () => {
    await renderTestMap();

    expect(listMarkerLabels().sort()).toEqual([
      'First Light · Quest',
      'Gnat · Enemy',
      'Loot · 2 spots',
      'North Lift · Extract',
      'Weapon case · Loot',
      'Yarrow · Loot',
    ]);
  });

  it('hides a layer', async () => {
    await renderTestMap();

    await pressRole('checkbox', 'Loot');

    expect(listMarkerLabels().sort()).toEqual([
      'First Light · Quest',
      'Gnat · Enemy',
      'North Lift · Extract',
    ]);
  });

  it('persists a hidden kind across a restart', async () => {
    const { storage } = await renderTestMap();
    await pressRole('button', 'Filter markers');
    await pressRole('checkbox', 'Weapon case');
    screen.unmount();

    await renderTestMap('', { storage });

    expect(listMarkerLabels().filter((label) => label.endsWith('Loot'))).toEqual(['Yarrow · Loot']);
  });

  it('adds the points of the chosen condition', async () => {
    await renderTestMap();

    await pressRole('button', 'Ordinary raid');
    await pressRole('radio', 'Night Raid');

    expect(listMarkerLabels()).toContain('Bag · Loot');
  });

  it('switches the floor', async () => {
    await renderTestMap();

    await pressRole('radio', 'Lower floor');

    expect(listMarkerLabels()).toContain('Car · Loot');
  });
});

describe('map markers', () => {
  it('shows no area names at the initial scale', async () => {
    await renderTestMap();

    expect(screen.queryByText('Pump House')).toBeNull();
  });

  it('shows area names after zooming in', async () => {
    await renderTestMap();

    await pressRole('button', 'Zoom in');
    await finishCameraAnimation();

    expect(screen.getByText('Pump House')).toBeOnTheScreen();
  });

  it('gives the kind, area and floor of a point', async () => {
    await renderTestMap();

    await pressRole('button', 'Weapon case · Loot');

    expect(screen.getByTestId('map-sheet')).toHaveTextContent(
      /Weapon caseLoot · Pump House · Upper floor/,
    );
  });

  it('links a plant to its item', async () => {
    await renderTestMap('?pointId=plant');

    await pressRole('button', /Value and uses/);

    expect(screen.queryByTestId('map-sheet')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Yarrow' })).toBeOnTheScreen();
  });

  it('lists the points of a cluster that the largest scale does not separate', async () => {
    await renderTestMap();
    await pressRole('button', 'Loot · 2 spots');
    await finishCameraAnimation();

    await pressRole('button', 'Loot · 2 spots');

    expect(screen.getByTestId('map-sheet')).toHaveTextContent(/Locker.*Ammo crate/);
  });
});

describe('map availability', () => {
  it.each([
    ['delay', 'Loading markers…'],
    ['http500', 'Couldn’t load the markers'],
  ] as const)('shows the tiles under a notice in the scenario %s', async (source, notice) => {
    await renderMap('/maps/glasswood', { scenario: { source } });

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-tile')).toHaveLength(1);
  });

  it('loads the points on Retry', async () => {
    await renderMap('/maps/glasswood', { scenario: { source: 'http500' } });
    act(() => setScenario({ source: 'success' }));

    await pressRole('button', 'Retry');

    expect(listMarkerLabels()).toContain('Hamlet Lift · Extract');
  });

  it('shows the points of a map opened earlier while offline', async () => {
    const { storage } = await renderMap('/maps/glasswood');
    screen.unmount();

    await renderMap('/maps/glasswood', { storage, scenario: { network: 'offline' } });

    expect(listMarkerLabels()).toContain('Hamlet Lift · Extract');
  });

  it('saves the coarse tiles of every floor to the disk cache', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');

    await renderTestMap();

    expect(prefetch).toHaveBeenLastCalledWith(['top/0/0', 'bottom/0/0'], 'disk');
  });
});
