import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

import { EnemyHero } from './EnemyHero';

type FactProps = { icon: IconName; color: ColorName; value: string; label: string };

function Fact({ icon, color, value, label }: FactProps): ReactNode {
  return (
    <View accessible className="max-w-full">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} color={color} size={16} />
        <Text variant="row">{value}</Text>
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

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
            <Fact
              icon="shield"
              color="info"
              value={t(`bestiary.armorLevels.${armor}`)}
              label={t('bestiary.armor')}
            />
          )}
          {estimatedHealth !== undefined && (
            <Fact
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
