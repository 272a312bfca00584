import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { WeekSummary } from '@/domain/expeditions/weekSummary';
import { useLocale } from '@/hooks/useLocale';

import { OUTCOME_STYLES } from './outcomeStyles';
import { WeekChart } from './WeekChart';

/** On a narrower screen the outcome chips do not fit beside the total. */
const MIN_TWO_COLUMN_WIDTH = 370;

type WeekCardProps = { summary: WeekSummary; nowMs: number };

export function WeekCard({ summary, nowMs }: WeekCardProps): ReactNode {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const { days, earnedValue, lostValue, extractedCount, diedCount, extractionPercent } = summary;
  return (
    <Card testID="week-card" className="gap-3 p-4">
      <View className={hasTwoColumns ? 'flex-row flex-wrap items-center gap-2' : 'gap-2'}>
        <View>
          <Text variant="section" role="heading">
            {t('expeditions.week.title')}
          </Text>
          <CoinAmount amount={earnedValue} variant="hero" />
        </View>
        {extractionPercent !== undefined && (
          <View className={hasTwoColumns ? 'grow items-end gap-1' : 'flex-row flex-wrap gap-2'}>
            <Chip
              label={t('expeditions.week.extracted', { count: extractedCount })}
              {...OUTCOME_STYLES.extracted}
            />
            <Chip
              label={t('expeditions.week.died', { count: diedCount })}
              {...OUTCOME_STYLES.died}
            />
          </View>
        )}
      </View>
      <WeekChart days={days} nowMs={nowMs} />
      <View className="gap-2 border-t border-foreground/5 pt-3">
        {extractionPercent === undefined ? (
          <Text variant="secondary">{t('expeditions.week.noExpeditions')}</Text>
        ) : (
          <>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="label">
                {t('expeditions.week.extractionRate', { percent: extractionPercent })}
              </Text>
              {lostValue > 0 && (
                <Text variant="secondary">{t('expeditions.lostValue', { value: lostValue })}</Text>
              )}
            </View>
            <ProgressBar value={extractionPercent} total={100} />
          </>
        )}
      </View>
    </Card>
  );
}
