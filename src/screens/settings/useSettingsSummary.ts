import { useLocale } from '@/hooks/useLocale';
import { LANGUAGE_ENDONYMS } from '@/i18n/languages';

const REGION_SUFFIX_PATTERN = / \(.+\)$/;

/** Returns the name of the current language, without its region, which a tile has no room for. */
export function useSettingsSummary(): string {
  return LANGUAGE_ENDONYMS[useLocale().language].replace(REGION_SUFFIX_PATTERN, '');
}
