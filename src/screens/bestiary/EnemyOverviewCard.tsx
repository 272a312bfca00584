import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

import { EnemyHero } from './EnemyHero';

/** A description longer than this is collapsed to `COLLAPSED_LINE_COUNT` lines. */
const MAX_UNCOLLAPSED_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const { armor, estimatedHealth } = enemy;
  const description = enemy.description ? localizeText(enemy.description) : '';
  const isCollapsible = description.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <Card className={isCollapsible ? 'pb-1' : 'pb-4'}>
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
      {description !== '' && (
        <View className="mx-4 mt-3 border-t border-foreground/5 pt-3">
          <Text
            variant="secondary"
            numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
          >
            {description}
          </Text>
        </View>
      )}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 justify-center px-4"
        >
          <Text variant="label" color="primary">
            {isExpanded ? t('common.showLess') : t('bestiary.readMore')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}
