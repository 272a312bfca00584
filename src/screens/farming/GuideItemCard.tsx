import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InventoryRow } from '@/components/items/InventoryRow';
import { ItemListRow } from '@/components/items/ItemListRow';
import { KeepReason } from '@/components/keep/KeepReason';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

type GuideItemCardProps = { item: Item; lootZones: string[] };

export function GuideItemCard({ item, lootZones }: GuideItemCardProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const isRequired = useKeepDecision(item).requiredQuantity > 0;
  return (
    <ListGroup>
      {isRequired ? (
        <InventoryRow item={item} subtitle={<KeepReason item={item} />} />
      ) : (
        <ItemListRow item={item} subtitle={translateTerm('terms.categories', item.category)} />
      )}
      {lootZones.length > 0 && (
        <View className="flex-row flex-wrap items-center gap-2 px-4 py-2.5">
          <Text variant="secondary">{t('farming.lootZones')}</Text>
          {lootZones.map((zone) => (
            <Chip
              key={zone}
              icon="treasure-chest"
              color="warning"
              label={translateTerm('terms.lootZones', zone)}
            />
          ))}
        </View>
      )}
    </ListGroup>
  );
}
