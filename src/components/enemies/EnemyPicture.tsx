import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Enemy } from '@/types/enemy';

import { getEnemyColor } from './toughnessStyles';
import { Glow } from '../ui/Glow';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

type EnemyPictureProps = { enemy: Enemy; glyphSize: number };

/** Fills its parent with the enemy's picture, or with a glyph tinted by toughness. */
export function EnemyPicture({ enemy, glyphSize }: EnemyPictureProps): ReactNode {
  const color = getEnemyColor(enemy);
  return (
    <View className="absolute inset-0 bg-raised">
      <Picture
        url={enemy.imageUrl}
        style={StyleSheet.absoluteFill}
        fallback={
          <View testID="enemy-fallback-glyph" className="flex-1 items-center justify-center">
            <Glow color={color} radius={70} />
            <Icon name="robot-angry" color={color} size={glyphSize} />
          </View>
        }
      />
    </View>
  );
}
