import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getInventoryQuantity } from '@/domain/progress';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

type CurrencyCardProps = { item: Item };

/** Names and opens the item that a trader takes instead of coins. */
export function CurrencyCard({ item }: CurrencyCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const quantity = useProgressStore((progress) => getInventoryQuantity(progress, item.id));
  return (
    <Card tint="info">
      <ListRow
        title={t('traders.currency', { name: localizeText(item.name) })}
        subtitle={t('traders.inventory', { quantity })}
        leading={<ItemIcon item={item} />}
        onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      />
    </Card>
  );
}
