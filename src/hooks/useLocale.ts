import { createContext, useContext } from 'react';

import { getLocale, type Locale } from '@/i18n/locale';

export const LocaleContext = createContext<Locale>(getLocale('en'));

/** Returns translation and formatting functions for the current language. */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}
