import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CatalogAttachment, CatalogWeapon } from '@/domain/guns/gunCatalog';
import {
  computeBaseStats,
  computeRelativeStats,
  computeWeight,
  getModifierKey,
} from '@/domain/guns/gunStats';
import { useLocale } from '@/hooks/useLocale';
import { describeModifier, formatStatName, formatStatValue } from '@/i18n/gunText';

import { ModifierAmount } from './ModifierAmount';
import { StatBar } from './StatBar';
import { StatRow } from './StatRow';
import { useGunCatalog } from './useGunCatalog';

type StatsCardProps = { weapon: CatalogWeapon; attachments: readonly CatalogAttachment[] };

export function StatsCard({ weapon, attachments }: StatsCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { statScales } = useGunCatalog();
  const weight = computeWeight(weapon, attachments);
  return (
    <Card className="gap-2.5 p-4">
      {computeBaseStats(weapon, attachments).map((stat) => (
        <StatRow
          key={stat.statId}
          label={formatStatName(stat.statId, locale)}
          value={formatStatValue(stat, locale)}
          change={stat.change}
          isBenefit={stat.change > 0}
        >
          <StatBar stat={stat} scale={statScales[stat.statId]} />
        </StatRow>
      ))}
      {computeRelativeStats(attachments).map((modifier) => (
        <View
          key={getModifierKey(modifier)}
          accessible
          role="group"
          aria-label={describeModifier(modifier, locale)}
          className="flex-row items-center gap-2"
        >
          <Text className="flex-1">{formatStatName(modifier.statId, locale)}</Text>
          <ModifierAmount modifier={modifier} variant="row" />
        </View>
      ))}
      {weight && (
        <StatRow
          label={t('guns.stats.weight')}
          value={t('common.weight', { weight: weight.value })}
          change={weight.change}
          isBenefit={weight.change < 0}
        />
      )}
    </Card>
  );
}
