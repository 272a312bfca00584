import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { i18n } from '@/i18n';
import { matchLanguage } from '@/i18n/languages';
import { getLocale, type Locale } from '@/i18n/locale';
import { useSettingsStore } from '@/stores/settingsStore';

/** Applies the chosen language, or else the device's, to i18next and returns its `Locale`. */
export function useCurrentLocale(): Locale {
  const deviceLocales = useLocales();
  const chosenLanguage = useSettingsStore((settings) => settings.language);
  const language =
    chosenLanguage ?? matchLanguage(deviceLocales.map(({ languageTag }) => languageTag));

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return getLocale(matchLanguage([useTranslation().i18n.language]));
}
