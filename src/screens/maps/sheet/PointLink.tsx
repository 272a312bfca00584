import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { PointSubject } from '@/types/map';

type PointLinkProps = { subject: PointSubject };

/** A row that opens the enemy, quest or item of `subject`, if it has one. The sheet's title names it. */
export function PointLink({ subject }: PointLinkProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const { enemy, quest, item } = useMapPointText().getLinkedRecords(subject);
  if (!enemy && !quest && !item) return null;
  return (
    <View className="mt-1 rounded-row bg-foreground/5">
      {enemy && (
        <ListRow
          title={t('maps.links.enemy')}
          leading={<Icon name="book-open-variant" color="error" />}
          onPress={() => openScreen('EnemyDetail', { enemyId: enemy.id })}
        />
      )}
      {quest && (
        <ListRow
          title={t('maps.links.quest')}
          leading={<Icon name="format-list-checks" color="info" />}
          onPress={() => openScreen('QuestDetail', { questId: quest.id })}
        />
      )}
      {item && (
        <ListRow
          title={t('maps.links.item')}
          leading={<ItemIcon item={item} size={32} />}
          onPress={() => openScreen('ItemDetail', { itemId: item.id })}
        />
      )}
    </View>
  );
}
