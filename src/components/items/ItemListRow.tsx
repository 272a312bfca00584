import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { ItemIcon } from './ItemIcon';
import { ListRow } from '../ui/ListRow';

type ItemListRowProps = {
  item: Item;
  subtitle?: ReactNode;
  trailing?: ReactNode;
  control?: ReactNode;
  hasChevron?: boolean;
};

/** A `ListRow` that shows and opens an item. */
export function ItemListRow({ item, ...rowProps }: ItemListRowProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={localizeText(item.name)}
      leading={<ItemIcon item={item} />}
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      {...rowProps}
    />
  );
}
