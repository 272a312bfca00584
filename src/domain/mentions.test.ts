import { buildItemIndex } from './items/itemIndex';
import { buildMentionIndex, listMentions } from './mentions';
import { createItem } from '../../tests/support/builders';

const INDEX = buildMentionIndex(
  buildItemIndex([
    createItem('burner', { name: { en: 'Fireball Burner' } }),
    createItem('berries', { name: { en: 'Candleberries' } }),
    createItem('key', { name: { en: 'Spaceport East Control Tower Key' } }),
  ]),
  ['Fireball', 'Firefly', 'Colossus', 'Snitch'].map((name) => ({
    id: name.toLowerCase(),
    name: { en: name },
  })),
  [{ id: 'spaceport', name: { en: 'The Spaceport' } }],
);

it.each([
  ['Destroy Fireballs, Fireflies or a Colossus', [], ['fireball', 'firefly', 'colossus']],
  ['Throw Fireball Burners', [], ['burner']],
  ['Open crates', ['Spaceport', 'Unknown Map'], ['spaceport']],
  ['Open crates in the Spaceport', ['Spaceport'], ['spaceport']],
  ['Destroy 2 Snitches', [], ['snitch']],
  ['Pick a Candleberry', [], ['berries']],
  ['Pick Candleberries, then eat Candleberries', [], ['berries']],
  ['Find the Spaceport East Control Tower Key', [], ['key']],
  ['Light fireworks', [], []],
])('resolves "%s" on the maps %j to %j', (text, mapNames, expectedIds) => {
  expect(listMentions([text, ...mapNames], INDEX).map(({ id }) => id)).toEqual(expectedIds);
});
