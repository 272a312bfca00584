import { buildSearchIndex, searchRecords } from './searchIndex';

const NAMES = [
  'Damaged Wasp Driver',
  'Wasp Driver',
  'Rusted Gear',
  'Rusted Tools',
  'Gear Bench Kit',
  'Anvil III',
  'Anvil IV',
  'Anvil I',
  'Combat Mk. 2',
  "Dockmaster's Detector",
  'Engrenage rouillé',
  'Große Batterie',
  'Żółty łom',
  'Ржавая шестерёнка',
  '生锈的齿轮',
  '錆びたギア',
  '녹슨 기어',
];
const index = buildSearchIndex(NAMES, (name) => [name]);

it.each([
  ['RUSTED GEAR ', 'Rusted Gear'],
  ['  gear   rusted', 'Rusted Gear'],
  ['rustd gear', 'Rusted Gear'],
  ['rusetd gaer', 'Rusted Gear'],
  ['eusted gear', 'Rusted Gear'],
  ['rustedgear', 'Rusted Gear'],
  ['ｒｕｓｔｅｄ　ｇｅａｒ', 'Rusted Gear'],
  ['anvil i', 'Anvil I'],
  ['anvil 4', 'Anvil IV'],
  ['combat mk2', 'Combat Mk. 2'],
  ['dockmaster’s', "Dockmaster's Detector"],
  ['rouille', 'Engrenage rouillé'],
  ['grosse', 'Große Batterie'],
  ['zolty lom', 'Żółty łom'],
  ['ШЕСТЕРЕНКА', 'Ржавая шестерёнка'],
  ['шестиренка', 'Ржавая шестерёнка'],
  ['齿轮', '生锈的齿轮'],
  ['ぎあ', '錆びたギア'],
  ['녹스', '녹슨 기어'],
])('ranks %j to give %j first', (query, expected) => {
  expect(searchRecords(index, query)[0]).toBe(expected);
});

it('ranks the whole name above a name that contains it', () => {
  expect(searchRecords(index, 'wasp driver')).toEqual(['Wasp Driver', 'Damaged Wasp Driver']);
});

it('ranks whole names, name prefixes, whole words, word prefixes, then substrings', () => {
  const expected = ['Gear', 'Gearbox Assembly', 'Rusted Gear', 'Old Gears', 'Headgear'];
  const reversedIndex = buildSearchIndex([...expected].reverse(), (name) => [name]);

  expect(searchRecords(reversedIndex, 'gear')).toEqual(expected);
});

it('orders matches of one rank by length', () => {
  expect(searchRecords(index, 'anv')).toEqual(['Anvil I', 'Anvil IV', 'Anvil III']);
});

it('orders typo matches by length', () => {
  expect(searchRecords(index, 'anvol')).toEqual(['Anvil I', 'Anvil IV', 'Anvil III']);
});

it('returns every record in its original order for a blank query', () => {
  expect(searchRecords(index, '  ')).toEqual(NAMES);
});

it.each(['xylophone', 'gear (x|y)+z\\', '💥💥💥'])('returns nothing for %j', (query) => {
  expect(searchRecords(index, query)).toEqual([]);
});
