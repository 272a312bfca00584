// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from './formatNumber';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { ko } from './locales/ko';
import { pl } from './locales/pl';
import { ptBR } from './locales/ptBR';
import { ru } from './locales/ru';
import { zhCN } from './locales/zhCN';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    de: { translation: de },
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    ja: { translation: ja },
    ko: { translation: ko },
    pl: { translation: pl },
    'pt-BR': { translation: ptBR },
    ru: { translation: ru },
    'zh-CN': { translation: zhCN },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  returnEmptyString: false,
  // React renders interpolated values as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// The built-in `number` format constructs and retains one `Intl.NumberFormat` for each distinct value.
i18n.services.formatter?.add('number', formatNumber);
