import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ITEM_SORT_ORDERS, type ItemSortOrder } from '@/domain/items/itemSorting';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';
import type { TabScreenProps } from '@/types/navigation';

import { ItemBrowser } from './ItemBrowser';

export function ItemsScreen({ navigation, route }: TabScreenProps<'Items'>): ReactNode {
  const { t } = useLocale();
  const [sortOrder, setSortOrder] = useState<ItemSortOrder>('name');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  return (
    <Screen
      title={t('items.title')}
      headerRight={
        <IconButton
          icon="sort"
          accessibilityLabel={t('items.sortTitle')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      }
      requiredDatasets={[DATASETS.items]}
      optionalDatasets={KEEP_RULE_DATASETS}
    >
      <ItemBrowser
        sortOrder={sortOrder}
        shouldFocusSearch={route.params?.shouldFocusSearch}
        onSearchFocused={() => navigation.setParams({ shouldFocusSearch: undefined })}
      />
      <OptionSheet
        title={t('items.sortTitle')}
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        options={ITEM_SORT_ORDERS.map((value) => ({
          value,
          label: t(`items.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
    </Screen>
  );
}
