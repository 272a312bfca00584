import { type Language, LANGUAGES } from '@/types/language';

export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  ja: '日本語',
  ko: '한국어',
  pl: 'Polski',
  'pt-BR': 'Português (Brasil)',
  ru: 'Русский',
  'zh-CN': '简体中文',
};

function getPrimarySubtag(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Returns the app language for the first supported BCP 47 tag in `languageTags`, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const match = LANGUAGES.find(
      (language) => getPrimarySubtag(language) === getPrimarySubtag(languageTag),
    );
    if (match) return match;
  }
  return 'en';
}
