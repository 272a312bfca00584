import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Enemy } from '@/types/enemy';

import { EnemyPicture } from './EnemyPicture';
import { ListRow } from '../ui/ListRow';

type EnemyListRowProps = { enemy: Enemy; subtitle?: string };

/** A `ListRow` that shows and opens an enemy. */
export function EnemyListRow({ enemy, subtitle }: EnemyListRowProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={localizeText(enemy.name)}
      subtitle={subtitle}
      leading={
        <View className="h-10 w-14 overflow-hidden rounded-xl">
          <EnemyPicture enemy={enemy} glyphSize={22} />
        </View>
      }
      onPress={() => openScreen('EnemyDetail', { enemyId: enemy.id })}
    />
  );
}
