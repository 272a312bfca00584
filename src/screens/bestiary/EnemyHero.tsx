import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EnemyPicture } from '@/components/enemies/EnemyPicture';
import { SurfaceFade } from '@/components/ui/SurfaceFade';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

import { ToughnessChip } from './ToughnessChip';

type EnemyHeroProps = { enemy: Enemy };

/** The wide picture with the enemy's name over its lower edge. It belongs at the top of a `Card`. */
export function EnemyHero({ enemy }: EnemyHeroProps): ReactNode {
  const { localizeText } = useLocale();
  return (
    <View>
      <View className="aspect-video">
        <EnemyPicture enemy={enemy} glyphSize={80} />
        <SurfaceFade height={84} />
      </View>
      <View className="-mt-8 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4">
        <Text role="heading" variant="display" className="shrink">
          {localizeText(enemy.name)}
        </Text>
        {enemy.toughness && (
          // The chip is translucent, so it needs a backing over the picture.
          <View className="rounded-full bg-surface">
            <ToughnessChip toughness={enemy.toughness} />
          </View>
        )}
      </View>
    </View>
  );
}
