import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

/** Looks like a search field, and opens the one on the Items tab. */
export function ItemSearchButton(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const { items } = useCatalog();
  const label = useIsNarrow()
    ? t('items.searchPlaceholder', { count: items.length })
    : t('home.searchPlaceholder');
  return (
    <Touchable
      onPress={() => openScreen('Tabs', { screen: 'Items', params: { shouldFocusSearch: true } })}
      className="min-h-[46px] flex-row items-center gap-2 rounded-control bg-raised px-3.5 py-1.5"
    >
      <Icon name="magnify" color="muted" />
      <Text color="muted" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
