import { useMemo } from 'react';

import { buildSearchIndex, searchRecords } from '@/domain/search/searchIndex';
import type { Locale } from '@/i18n/locale';
import type { LocalizedText } from '@/types/language';

import { useLocale } from './useLocale';

export type GetSearchNames<T> = (record: T, locale: Locale) => string[];

/** Returns the name of a game record in the current language and in English. */
export function getLocalizedNames({ name }: { name: LocalizedText }, locale: Locale): string[] {
  return [locale.localizeText(name), name.en];
}

/** Returns the `records` that match `query`, best first. The index is rebuilt when `getNames` changes. */
export function useSearch<T>(
  records: readonly T[],
  query: string,
  getNames: GetSearchNames<T>,
): readonly T[] {
  const locale = useLocale();
  const index = useMemo(
    () => buildSearchIndex(records, (record) => getNames(record, locale)),
    [records, getNames, locale],
  );
  return useMemo(() => searchRecords(index, query), [index, query]);
}
