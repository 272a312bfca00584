import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EnemyPicture } from '@/components/enemies/EnemyPicture';
import { FittedText } from '@/components/ui/FittedText';
import { SurfaceFade } from '@/components/ui/SurfaceFade';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Enemy } from '@/types/enemy';

import { ToughnessChip } from './ToughnessChip';

type EnemyCardProps = { enemy: Enemy };

export function EnemyCard({ enemy }: EnemyCardProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      testID="enemy-card"
      onPress={() => openScreen('EnemyDetail', { enemyId: enemy.id })}
      className="flex-1 overflow-hidden rounded-row bg-surface"
    >
      <View className="aspect-[16/10]">
        <EnemyPicture enemy={enemy} glyphSize={44} />
        <SurfaceFade height={32} />
      </View>
      <View className="items-start gap-1.5 px-3 pb-3">
        <FittedText variant="row" className="self-stretch">
          {localizeText(enemy.name)}
        </FittedText>
        {enemy.toughness && <ToughnessChip toughness={enemy.toughness} />}
      </View>
    </Touchable>
  );
}
