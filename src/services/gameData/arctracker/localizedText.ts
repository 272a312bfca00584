import * as z from 'zod';

import { LANGUAGES, type LocalizedText } from '@/types/language';

/** A locale map. Only English is validated; an unusable translation falls back to it. */
export type WireText = { en: string; [locale: string]: unknown };

const TRANSLATIONS = LANGUAGES.filter((language) => language !== 'en').map((language) => ({
  language,
  wireLocale: language === 'ko' ? 'ko-KR' : language,
}));

function isWireText(value: unknown): value is WireText {
  return (
    typeof value === 'object' && value !== null && 'en' in value && typeof value.en === 'string'
  );
}

export const wireTextSchema = z.custom<WireText>(isWireText);

export const wireNameSchema = z.custom<WireText>((value) => isWireText(value) && value.en !== '');

/** Keeps the app's languages and omits translations that are empty or equal to the English text. */
export function mapText(wireText: WireText): LocalizedText {
  const text: LocalizedText = { en: wireText.en };
  for (const { language, wireLocale } of TRANSLATIONS) {
    const translation = wireText[wireLocale];
    if (typeof translation === 'string' && translation !== '' && translation !== text.en) {
      text[language] = translation;
    }
  }
  return text;
}

export function mapOptionalText(wireText: WireText | null | undefined): LocalizedText | undefined {
  return wireText?.en ? mapText(wireText) : undefined;
}
