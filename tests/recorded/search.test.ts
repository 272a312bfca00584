import { buildSearchIndex, searchRecords } from '@/domain/search/searchIndex';
import { getLocalizedNames } from '@/hooks/useSearch';
import { getLocale } from '@/i18n/locale';
import { LANGUAGES } from '@/types/language';

import { createRecordedGameData } from '../support/stubbedGameData';

const itemsPromise = createRecordedGameData().fetchItems();

async function buildIndex(language) {
  return buildSearchIndex((await itemsPromise).records, (item) =>
    getLocalizedNames(item, getLocale(language)),
  );
}

it.each([
  ['en', 'rustd gear', 'rusted_gear'],
  ['en', 'gear rusted', 'rusted_gear'],
  ['en', 'RUSTED GEAR ', 'rusted_gear'],
  ['en', 'toaster', 'toaster'],
  ['en', 'wasp driver', 'wasp_driver'],
  ['ja', 'rusted gear', 'rusted_gear'],
])('in %s, ranks %j to give %s first', async (language, query, expectedId) => {
  expect(searchRecords(await buildIndex(language), query)[0].id).toBe(expectedId);
});

it.each([
  ['fr', 'rouille', 'Engrenage rouillé'],
  ['zh-CN', '齿轮', '生锈的齿轮'],
])('in %s, finds by %j the item %s', async (language, query, expectedName) => {
  expect(
    searchRecords(await buildIndex(language), query).map(({ name }) => name[language]),
  ).toContain(expectedName);
});

it.each(LANGUAGES)('finds every item by its whole name in %s', async (language) => {
  const index = await buildIndex(language);

  const missedItems = index.records.filter(
    (item) => !searchRecords(index, getLocale(language).localizeText(item.name)).includes(item),
  );

  expect(missedItems).toEqual([]);
});
