import { formatKeepLabel, formatKeepReason } from './keepText';
import { getLocale } from './locale';

const SELL_DECISION = {
  label: 'sell',
  isOverride: false,
  isSurplusOnly: false,
  demandScope: 'all',
  requiredQuantity: 0,
  remainingDemand: 0,
  sellValue: 2000,
  recycleValue: 1580,
};

it.each([
  [{}, 'Recycle 1,580 vs sell 2,000'],
  [{ label: 'keep', remainingDemand: 3, demandScope: 'tracked' }, 'Needed 3 for tracked goals'],
  [{ requiredQuantity: 3 }, 'Hold 3 for your goals · Recycle 1,580 vs sell 2,000'],
  [
    { label: 'scrap', sellValue: undefined, recycleValue: 1200 },
    'Recycles for 1,200 · no sell price listed',
  ],
  [{ recycleValue: undefined }, 'Sells for 2,000 · no recycle yield'],
  [{ recycleValue: undefined, sellValue: undefined }, 'No sell price listed · no recycle yield'],
  [{ isOverride: true, remainingDemand: 2 }, 'Your choice · Needed 2 for your goals'],
  [{ label: undefined }, 'Waiting for quest, hideout and project data'],
])('formats the reason for %j as %j', (fields, expected) => {
  expect(formatKeepReason({ ...SELL_DECISION, ...fields }, getLocale('en'))).toBe(expected);
});

it.each([
  ['sell', 'Sell extras'],
  ['scrap', 'Scrap extras'],
])('formats the label %s of a surplus as %j', (label, expected) => {
  expect(formatKeepLabel({ ...SELL_DECISION, label, isSurplusOnly: true }, getLocale('en'))).toBe(
    expected,
  );
});
