import { screen, within } from '@testing-library/react-native';

import { SourceError } from '@/services/gameData/sourceError';

import { fakeGameData } from '../../dev/fakeGameData';
import { openLink } from '../support/openLink';
import { createSeededStorage } from '../support/playerRecords';
import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';
import { getOffer, listOfferKeys } from '../support/traderScreen';

describe('offer lists', () => {
  it('has one tab for each trader', async () => {
    await renderApp({ path: '/traders' });

    const tabs = screen.getAllByRole('tab', {
      name: /^(Odile|Brannock|Doc Sorrel|Pim|Kasimir|Vesper)$/,
    });

    expect(tabs).toHaveLength(6);
  });

  it('opens a trader who only barters on the Barter list', async () => {
    await renderApp({ path: '/traders' });

    await pressRole('tab', 'Vesper');

    expect(screen.getByRole('tab', { name: 'Barter 7' })).toBeSelected();
  });

  it('returns to the default list when the trader changes', async () => {
    await renderApp({ path: '/traders' });
    await pressRole('tab', /^Sell/);

    await pressRole('tab', 'Kasimir');

    expect(screen.getByRole('tab', { name: 'Buy 13' })).toBeSelected();
  });

  it('selects the trader of a link that arrives while the screen is open', async () => {
    await renderApp({ path: '/traders' });

    await openLink('/traders?traderId=kasimir');

    expect(screen.getByRole('tab', { name: 'Kasimir' })).toBeSelected();
  });

  it('leads from an empty list to one that has rows', async () => {
    await renderApp({ path: '/traders?traderId=kasimir' });
    await pressRole('tab', 'Barter 0');

    await pressRole('button', 'See what’s for sale');

    expect(screen.getByRole('tab', { name: 'Buy 13' })).toBeSelected();
  });

  it('shows the bundle size', async () => {
    await renderApp({ path: '/traders?traderId=brannock' });

    expect(getOffer('brannock/pistol_rounds-buy')).toHaveTextContent(/Pistol Rounds ×30/);
  });

  it('shows the level requirement and the daily limit', async () => {
    await renderApp({ path: '/traders?traderId=brannock&offerId=heron_i-buy' });

    expect(getOffer('brannock/heron_i-buy')).toHaveTextContent(/Level 15 · 1 a day/);
  });

  it('shows the value of what is handed in', async () => {
    await renderApp({ path: '/traders' });

    await pressRole('tab', 'Barter 3');

    expect(getOffer('odile/trade_scrip-barter')).toHaveTextContent(
      /Payment worth 540.*Sells for 600/,
    );
  });

  it('marks an item with its remaining demand', async () => {
    await renderApp({
      path: '/traders?traderId=odile&offerId=rags-buy',
      progress: {
        demandScope: 'tracked',
        goals: [{ kind: 'craft', refId: 'field_dressing', quantity: 1 }],
      },
    });

    expect(getOffer('odile/rags-buy')).toHaveTextContent(/Need 6/);
  });

  it('opens the item of a purchase', async () => {
    await renderApp({ path: '/traders?traderId=brannock' });

    await pressElement(getOffer('brannock/pistol_rounds-buy'));

    expect(screen.getByRole('heading', { name: 'Pistol Rounds' })).toBeOnTheScreen();
  });

  it('lists the other traders when the rotating trader fails to load', async () => {
    const fetchRotatingTraders = () => Promise.reject(new SourceError('serverError', 'HTTP 500'));

    await renderApp({
      path: '/traders',
      services: { gameData: { ...fakeGameData, fetchRotatingTraders } },
    });

    expect(screen.getByRole('tab', { name: 'Odile' })).toBeSelected();
  });

  it.each(['nobody', 'constructor', '__proto__'])(
    'shows "Not found" for the trader id %s',
    async (traderId) => {
      await renderApp({ path: `/traders?traderId=${traderId}` });

      expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
    },
  );
});

describe('search', () => {
  async function searchOffers(query: string) {
    await renderApp({ path: '/traders' });
    await pressRole('button', 'Search');
    await typeText('Search all traders', query);
  }

  it('finds the offers of several traders', async () => {
    await searchOffers('power core');

    expect(listOfferKeys()).toEqual(['odile/power_core-barter', 'vesper/power_core-barter']);
  });

  it('opens the trader of a result', async () => {
    await searchOffers('power core');
    await pressElement(getOffer('vesper/power_core-barter'));

    await pressRole('link', 'Vesper');

    expect(screen.getByRole('tab', { name: 'Vesper' })).toBeSelected();
  });

  it('offers to clear a query without results', async () => {
    await searchOffers('zzzz');

    await pressRole('button', 'Clear filters');

    expect(screen.getByLabelText('Search all traders')).toHaveDisplayValue('');
  });
});

describe('value barter', () => {
  it('opens the accepted items with their keep labels', async () => {
    const overrides = { gold_bar: { label: 'keep', updatedAt: '' } } as const;
    await renderApp({ path: '/traders?traderId=vesper', progress: { overrides } });

    await pressRole('button', /Hand in 18,000 worth of:/);

    const row = within(screen.getByTestId('barter-cost-items')).getByRole('button', {
      name: /Gold Bar/,
    });
    expect(row).toHaveTextContent(/Keep.*16,000 each.*2 cover it/);
  });

  it('totals the surplus items in the inventory', async () => {
    await renderApp({
      path: '/traders?traderId=vesper&offerId=power_core-barter',
      progress: { demandScope: 'tracked', inventory: { gnat_rotor: 5, watcher_eye: 1 } },
    });

    expect(screen.getByText('Spares in your stash cover 3,000 of 6,000')).toBeOnTheScreen();
  });
});

describe('item detail', () => {
  it('opens an offer from "Sold by" at the top of its list', async () => {
    await renderApp({ path: '/items/heron_i' });

    await pressRole('button', /Brannock/);

    expect(listOfferKeys()[0]).toBe('brannock/heron_i-buy');
  });

  it('has no "Sold by" for an item that no trader offers', async () => {
    await renderApp({ path: '/items/gold_bar' });

    expect(screen.queryByRole('heading', { name: 'Sold by' })).toBeNull();
  });

  it('states what an item counts for in a value barter', async () => {
    await renderApp({ path: '/items/gold_bar' });

    expect(screen.getByText('Counts 16,000 toward 18,000')).toBeOnTheScreen();
  });

  it('localizes the reward of a barter', async () => {
    const storage = createSeededStorage({ settings: { language: 'de' } });

    await renderApp({ path: '/items/portable_generator', storage });

    expect(screen.getByText('Energiekern')).toBeOnTheScreen();
  });
});
