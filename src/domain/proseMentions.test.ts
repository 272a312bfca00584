import snakeCase from 'lodash/snakeCase';

import { buildItemIndex } from './items/itemIndex';
import { buildMentionIndex } from './mentions';
import { listProseMentions } from './proseMentions';
import { createItem } from '../../tests/support/builders';

function createRecords(...englishNames: string[]) {
  return englishNames.map((name) => ({ id: snakeCase(name), name: { en: name } }));
}

const ITEM_NAMES = ['Oil', 'Olives', 'Wires', 'Ferro I', 'Patrol Car Key', 'Surveyor Vault'];
const INDEX = buildMentionIndex(
  buildItemIndex(createRecords(...ITEM_NAMES).map(({ id, name }) => createItem(id, { name }))),
  createRecords('Pop', 'Hornet', 'ARC Surveyor'),
  createRecords('The Blue Gate'),
);
const TRADERS = [
  { id: 'tian_wen', name: 'Tian Wen' },
  { id: 'lance', name: 'Lance' },
];

function listMentionIds(...englishTexts: string[]) {
  return listProseMentions(englishTexts, INDEX, TRADERS).map(({ id }) => id);
}

it.each([
  ['a one-word item', 'Use 1 Wire to patch it', 'wires'],
  ['an item inside a longer name', 'Find an Armored Patrol Car Key Card', 'patrol_car_key'],
  ['a weapon without its tier', 'The Ferro is loud.', 'ferro_i'],
  ['an enemy after a capitalized word', 'Those Hornets!', 'hornet'],
  ['an enemy without its faction', 'Chase 2 Surveyors', 'arc_surveyor'],
  ['an item that is named after an enemy', 'Loot a Surveyor Vault', 'surveyor_vault'],
  ['a map', 'On Blue Gate, head north', 'the_blue_gate'],
  ['a trader in the possessive', 'Find Tian Wen’s cache', 'tian_wen'],
])('finds %s', (_title, text, expectedId) => {
  expect(listMentionIds(text)).toEqual([expectedId]);
});

it.each([
  ['a common noun', 'Repair the leaking oil pipe'],
  ['a location that contains an item name', 'Reach the Olive Grove'],
  ['a leading verb', 'Pop the hatch'],
  ['a word that starts with the name of a trader', 'Destroy a Lancer'],
])('ignores %s', (_title, text) => {
  expect(listMentionIds(text)).toEqual([]);
});

it('lists a record once when both its names occur', () => {
  expect(listMentionIds('Ping a Surveyor', 'Destroy an ARC Surveyor')).toEqual(['arc_surveyor']);
});
