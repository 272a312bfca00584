import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/constants/time';
import { buildOfferIndex } from '@/domain/traders/offerIndex';

import { loadCatalog } from '../support/builders';
import { advanceTime, pressRole, renderApp, settleApp } from '../support/renderApp';
import {
  createRecordedGameData,
  createStubbedGameData,
  readRecordedResponse,
} from '../support/stubbedGameData';

function renderTrader(traderId: string, gameData = createRecordedGameData()) {
  return renderApp({ path: `/traders?traderId=${traderId}`, services: { gameData } });
}

it('has six traders', async () => {
  const { traders } = await loadCatalog(createRecordedGameData());

  expect(traders.map(({ name }) => name)).toEqual([
    'Celeste',
    'Shani',
    'Tian Wen',
    'Apollo',
    'Lance',
    'Cassio',
  ]);
});

it('joins every offer item to the catalog, except two cosmetics and a currency', async () => {
  const { offers } = buildOfferIndex(await loadCatalog(createRecordedGameData()));

  const unresolvedNames = offers
    .flatMap(({ tradedItem, costItems }) => [tradedItem, ...costItems])
    .filter(({ item }) => !item)
    .map(({ englishName }) => englishName);

  expect(unresolvedNames).toEqual([
    'Cauldron (Backpack Attachment)',
    'Cultist (Backpack)',
    'Raider Tokens',
  ]);
});

it('shows 7 hours on the countdown of Cassio at 06:00Z', async () => {
  await renderTrader('cassio');

  expect(screen.getByRole('timer')).toHaveTextContent('07:00:00');
});

it('sends one request and then shows "may be outdated" when 13:00Z passes with an unchanged response', async () => {
  jest.setSystemTime(new Date('2026-11-03T12:59:58Z'));
  const respond = jest.fn(readRecordedResponse);
  await renderTrader('cassio', createStubbedGameData(respond));
  respond.mockClear();

  await advanceTime(3 * SECOND_MS);
  await settleApp();
  await advanceTime(MINUTE_MS);
  await settleApp();

  expect(respond.mock.calls.map(([url]) => url)).toEqual([
    'https://metaforge.app/api/arc-raiders/traders',
  ]);
  expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
});

it('prices the Metal Parts of Celeste in Assorted Seeds, not in coins', async () => {
  await renderTrader('celeste');

  const price = within(screen.getByTestId('offer-celeste/metal_parts-0')).getByRole('img');

  expect(price).toHaveAccessibleName('Assorted Seeds ×1');
});

it('shows what the stock of Lance sells back for', async () => {
  await renderTrader('lance');

  await pressRole('tab', /^Sell/);

  const price = within(screen.getByTestId('offer-lance/bandage-sell')).getByRole('img');
  expect(price).toHaveAccessibleName('250 coins');
});

it('reads the Anvil II barter as a value to hand in', async () => {
  await renderTrader('cassio');

  expect(screen.getByRole('button', { name: /Anvil II/ })).toHaveTextContent(
    /Hand in 20,000 worth of:/,
  );
});
