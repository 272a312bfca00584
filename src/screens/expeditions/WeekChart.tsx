import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { DayTotal } from '@/domain/expeditions/weekSummary';
import { useLocale } from '@/hooks/useLocale';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;

type WeekChartProps = { days: DayTotal[]; nowMs: number };

/** One bar a day for the loot earned, scaled to the best day. */
export function WeekChart({ days, nowMs }: WeekChartProps): ReactNode {
  const { t, formatDate } = useLocale();
  const maxValue = Math.max(1, ...days.map(({ earnedValue }) => earnedValue));
  return (
    <View className="flex-row items-end gap-2.5">
      {days.map(({ dayMs, earnedValue }) => {
        const isToday = isSameDay(dayMs, nowMs);
        const fillClass = isToday ? 'bg-primary' : 'bg-primary/40';
        return (
          <View
            key={dayMs}
            accessible
            role="img"
            aria-label={t('expeditions.week.dayTotal', {
              day: formatDate(dayMs, { weekday: 'long' }),
              count: earnedValue,
            })}
            className="flex-1 gap-1"
          >
            <View
              className={`rounded-lg ${earnedValue > 0 ? fillClass : 'bg-control'}`}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (earnedValue / maxValue) * MAX_BAR_HEIGHT),
              }}
            />
            <Text
              variant="caption"
              color={isToday ? 'foreground' : 'muted'}
              className="text-center"
            >
              {formatDate(dayMs, { weekday: 'narrow' })}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
