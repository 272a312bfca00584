import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

const WIRE_MODIFIER = {
  stat: 'noise',
  direction: 'up',
  benefit: 'positive',
  amount: 20,
  unit: 'percent',
};

it.each([
  ['negates the amount of a decrease', { direction: 'down' }, { amount: -20, isBenefit: true }],
  [
    'maps a negative benefit to a drawback',
    { benefit: 'negative' },
    { amount: 20, isBenefit: false },
  ],
  ['maps clipSize to the base stat magazineSize', { stat: 'clipSize' }, { statId: 'magazineSize' }],
  ['keeps the name of an unknown stat', { stat: 'heatGain' }, { statId: 'heatGain' }],
])('%s', async (_, wireFields, expectedFields) => {
  const items = [
    { id: 'part', mechanics: { mod: { modifiers: [{ ...WIRE_MODIFIER, ...wireFields }] } } },
  ];
  const gameData = createStubbedGameData(() => ({ body: JSON.stringify({ items }) }));

  const { records } = await gameData.fetchAttachments();

  expect(records[0].modifiers).toMatchObject([expectedFields]);
});
