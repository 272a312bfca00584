import { type ReactNode, useState } from 'react';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { LANGUAGE_ENDONYMS } from '@/i18n/languages';
import { selectLanguage } from '@/stores/settingsStore';
import { LANGUAGES } from '@/types/language';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_ENDONYMS[value] }));

export function LanguageRow(): ReactNode {
  const { t, language } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('settings.language')}
        leading={<Icon name="translate" color="muted" />}
        trailing={
          <Text variant="secondary" className="max-w-[50%] text-right">
            {LANGUAGE_ENDONYMS[language]}
          </Text>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={t('settings.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={selectLanguage}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
