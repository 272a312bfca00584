export const LANGUAGES = [
  'en',
  'de',
  'es',
  'fr',
  'ja',
  'ko',
  'pl',
  'pt-BR',
  'ru',
  'zh-CN',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Game text by language. English is always present and is the fallback. */
export type LocalizedText = { en: string } & Partial<Record<Language, string>>;
