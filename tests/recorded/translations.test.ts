import uniq from 'lodash/uniq';

import { formatSlotName, formatStatName } from '@/i18n/gunText';
import { getLocale } from '@/i18n/locale';
import { formatTraderName } from '@/i18n/offerText';
import { DATASETS } from '@/services/sync/datasets';

import { createRecordedGameData } from '../support/stubbedGameData';
import { isUntranslated, listUntranslatedEffects } from '../support/untranslatedEffects';

const locale = getLocale('ja');

function translateTerms(keyPrefix: string, terms: string[]) {
  return terms.map((term) => locale.translateTerm(keyPrefix, term));
}

it('translates every effect label and value into Japanese', async () => {
  expect(await listUntranslatedEffects(createRecordedGameData())).toEqual([]);
});

it.each([
  ['category', DATASETS.items, (item) => translateTerms('terms.categories', [item.category])],
  ['loot zone', DATASETS.items, (item) => translateTerms('terms.lootZones', item.lootZones)],
  ['map condition', DATASETS.maps, (map) => translateTerms('maps.conditions', map.conditions)],
  ['trader name', DATASETS.traders, ({ name }) => formatTraderName(name, locale)],
  ['rotating trader name', DATASETS.rotatingTraders, ({ name }) => formatTraderName(name, locale)],
  ['enemy name', DATASETS.enemies, ({ name }) => locale.localizeText(name)],
  [
    'weapon slot',
    DATASETS.weapons,
    ({ slots }) => slots.map(({ id }) => formatSlotName(id, locale)),
  ],
  [
    'attachment modifier',
    DATASETS.attachments,
    ({ modifiers }) => modifiers.map(({ statId }) => formatStatName(statId, locale)),
  ],
])('translates every %s into Japanese', async (_, dataset, formatTexts) => {
  const { records } = await dataset.fetchDataset(createRecordedGameData());

  expect(uniq(records.flatMap(formatTexts)).filter(isUntranslated)).toEqual([]);
});
