import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MentionLinks } from '@/components/MentionLinks';
import { Card } from '@/components/ui/Card';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import type { Enemy } from '@/types/enemy';

import { EnemyHero } from './EnemyHero';
import { EnemyStat } from './EnemyStat';

type EnemyOverviewCardProps = { enemy: Enemy };

export function EnemyOverviewCard({ enemy }: EnemyOverviewCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { armor, estimatedHealth, description } = enemy;
  const mentions = useProseMentions([description?.en], [enemy.id]);
  return (
    <Card className="pb-4">
      <EnemyHero enemy={enemy} />
      {(armor || estimatedHealth !== undefined) && (
        <View className="flex-row gap-6 px-4 pt-3">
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
              className="flex-1"
            />
          )}
        </View>
      )}
      {description && (
        <View className="mx-4 mt-3 border-t border-foreground/5 pt-3">
          <ExpandableText text={localizeText(description)} />
          <MentionLinks mentions={mentions} className="pt-1.5" />
        </View>
      )}
    </Card>
  );
}
