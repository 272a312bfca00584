import type { TraderOffer } from '@/types/trader';

import { buildOfferIndex } from './offerIndex';
import { createCatalog, createItem } from '../../../tests/support/builders';
import { createOffer, createOfferItem, createTrader } from '../../../tests/support/traderBuilders';

const SALE = createOffer('sale', {
  kind: 'sell',
  costItems: [createOfferItem('cell')],
  rewardItems: [],
});

function indexOffers(offers: TraderOffer[]) {
  const items = [createItem('cell', { name: { en: 'Bastion Cell' } })];
  return buildOfferIndex(createCatalog({ items, traders: [createTrader(offers)] }));
}

it('indexes purchases and barters under their reward, but not sales', () => {
  const barter = createOffer('barter', { kind: 'barter', rewardItems: [createOfferItem('cell')] });

  const { offersByRewardId } = indexOffers([createOffer('cell'), SALE, barter]);

  expect(offersByRewardId.get('cell').map(({ kind }) => kind)).toEqual(['buy', 'barter']);
});

it('joins a reward with a foreign id by its English name', () => {
  const rewardItems = [createOfferItem('bastion_part', { englishName: 'Bastion Cell' })];

  const { offers } = indexOffers([createOffer('offer', { rewardItems })]);

  expect(offers[0].tradedItem.item.id).toBe('cell');
});

it('keeps an offer whose reward is outside the catalog', () => {
  const { offers } = indexOffers([createOffer('cosmetic')]);

  expect(offers[0].tradedItem).toMatchObject({ englishName: 'cosmetic', item: undefined });
});

it('takes the sold item as the traded item of a sale', () => {
  expect(indexOffers([SALE]).offers).toMatchObject([
    { tradedItem: { itemId: 'cell' }, costItems: [] },
  ]);
});

it('omits an offer that trades no item', () => {
  expect(indexOffers([createOffer('offer', { rewardItems: [] })]).offers).toEqual([]);
});
