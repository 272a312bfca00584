import * as z from 'zod';
import { create } from 'zustand';

import { type Language, LANGUAGES } from '@/types/language';

import { persistValue } from './persistence/persistence';

type Settings = {
  /** Absent until the player chooses one; the app then follows the device. */
  language?: Language;
};

export const useSettingsStore = create<Settings>(() => ({}));

export const settingsPersistence = persistValue(useSettingsStore, {
  name: 'settings',
  schema: z.object({ language: z.enum(LANGUAGES).optional() }),
});

export function selectLanguage(language: Language): void {
  useSettingsStore.setState({ language });
}
