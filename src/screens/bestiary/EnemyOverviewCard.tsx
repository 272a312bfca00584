import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

import { EnemyHero } from './EnemyHero';
import { EnemyStat } from './EnemyStat';

type EnemyOverviewCardProps = { enemy: Enemy };

export function EnemyOverviewCard({ enemy }: EnemyOverviewCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { armor, estimatedHealth, description } = enemy;
  return (
    <Card className="pb-4">
      <EnemyHero enemy={enemy} />
      {(armor || estimatedHealth !== undefined) && (
        <View className="flex-row flex-wrap gap-x-7 gap-y-2 px-4 pt-3">
          {armor && (
            <EnemyStat
              icon="shield"
              color="info"
              value={t(`bestiary.armorLevels.${armor}`)}
              label={t('bestiary.armor')}
            />
          )}
          {estimatedHealth !== undefined && (
            <EnemyStat
              icon="heart"
              color="error"
              value={t('bestiary.approximateValue', { value: estimatedHealth })}
              label={t('bestiary.health')}
            />
          )}
        </View>
      )}
      {description && (
        <View className="mx-4 mt-3 border-t border-foreground/5 pt-3">
          <ExpandableText text={localizeText(description)} />
        </View>
      )}
    </Card>
  );
}
