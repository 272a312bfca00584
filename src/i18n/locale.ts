import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import camelCase from 'lodash/camelCase';
import memoize from 'lodash/memoize';
import QuickLRU from 'quick-lru';

import type { Language, LocalizedText } from '@/types/language';

import { formatNumber } from './formatNumber';
import { i18n } from './index';

const MAX_CACHED_TRANSLATION_COUNT = 2000;

type DateInput = string | number | Date;

/** Translation, formatting and collation for one language. */
export type Locale = {
  language: Language;
  t: TFunction;
  /** Returns game text in this language, or in English when it has no translation. */
  localizeText(text: LocalizedText): string;
  /**
   * Translates a `term` that a source gives only in English, with the key
   * `<keyPrefix>.<term in camel case>`. A term that has no key is returned unchanged.
   */
  translateTerm(keyPrefix: string, term: string): string;
  formatNumber(value: number): string;
  /** `options` defaults to the day and the short month. */
  formatDate(date: DateInput, options?: Intl.DateTimeFormatOptions): string;
  formatTime(date: DateInput): string;
  /** Returns a phrase such as `today at 14:02` or `Nov 3 at 08:10`. */
  formatPastTime(date: DateInput, nowMs: number): string;
  compareText(left: string, right: string): number;
};

const getTermKey = memoize(camelCase);

function findTranslation(language: Language, key: string): string | undefined {
  const translation: unknown = i18n.getResource(language, 'translation', key);
  return typeof translation === 'string' ? translation : undefined;
}

/** i18next resolves the key and formats its numbers on every call, and list rows repeat most calls. */
function createCachedTranslator(language: Language): TFunction {
  const t = memoize(i18n.getFixedT(language), (...parameters) => JSON.stringify(parameters));
  t.cache = new QuickLRU({ maxSize: MAX_CACHED_TRANSLATION_COUNT });
  return t;
}

function createLocale(language: Language): Locale {
  const t = createCachedTranslator(language);
  const collator = new Intl.Collator(language);
  const getDateFormat = memoize(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(language, options),
    (options) => JSON.stringify(options),
  );

  const formatDate: Locale['formatDate'] = (date, options = { day: 'numeric', month: 'short' }) =>
    getDateFormat(options).format(new Date(date));
  const formatTime: Locale['formatTime'] = (date) =>
    formatDate(date, { hour: 'numeric', minute: '2-digit' });

  return {
    language,
    t,
    localizeText: (text) => text[language] || text.en,
    translateTerm: (keyPrefix, term) =>
      findTranslation(language, `${keyPrefix}.${getTermKey(term)}`) ?? term,
    formatNumber: (value) => formatNumber(value, language),
    formatDate,
    formatTime,
    formatPastTime(date, nowMs) {
      const time = formatTime(date);
      const dayCount = differenceInCalendarDays(nowMs, date);
      if (dayCount === 0) return t('common.todayAt', { time });
      if (dayCount === 1) return t('common.yesterdayAt', { time });
      return t('common.dateAt', { date: formatDate(date), time });
    },
    compareText: (left, right) => collator.compare(left, right),
  };
}

export const getLocale = memoize(createLocale);
