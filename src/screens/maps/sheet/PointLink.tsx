import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemListRow } from '@/components/items/ItemListRow';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { MapPoint } from '@/types/map';

type PointLinkProps = { point: MapPoint };

/** A row that opens the enemy, quest or item of `point`, if it has one. */
export function PointLink({ point }: PointLinkProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const { enemy, quest, item } = useMapPointText().getLinkedRecords(point);
  if (!enemy && !quest && !item) return null;
  return (
    <View className="mt-1 rounded-row bg-foreground/5">
      {enemy && (
        <ListRow
          title={localizeText(enemy.name)}
          subtitle={t('maps.links.enemy')}
          leading={<Icon name="book-open-variant" color="error" />}
          onPress={() => openScreen('EnemyDetail', { enemyId: enemy.id })}
        />
      )}
      {quest && (
        <ListRow
          title={localizeText(quest.name)}
          subtitle={t('maps.links.quest')}
          leading={<Icon name="format-list-checks" color="info" />}
          onPress={() => openScreen('QuestDetail', { questId: quest.id })}
        />
      )}
      {item && <ItemListRow item={item} subtitle={t('maps.links.item')} />}
    </View>
  );
}
