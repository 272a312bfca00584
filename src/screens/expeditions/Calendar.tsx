import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import upperFirst from 'lodash/upperFirst';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { listMonthWeeks, listWeekDays } from '@/domain/expeditions/calendar';
import { useLocale } from '@/hooks/useLocale';

import { CalendarDay } from './CalendarDay';

type CalendarProps = { selectedMs: number; nowMs: number; onSelectDay(dayMs: number): void };

/** A month grid. It extends over its parent's margin, so that each day is 44 pt wide on a 320 pt screen. */
export function Calendar({ selectedMs, nowMs, onSelectDay }: CalendarProps): ReactNode {
  const { t, formatDate } = useLocale();
  const [monthMs, setMonthMs] = useState(selectedMs);
  return (
    <View className="-mx-2.5 gap-1">
      <View className="flex-row items-center px-1">
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('expeditions.calendar.previousMonth')}
          onPress={() => setMonthMs(addMonths(monthMs, -1).getTime())}
        />
        <Text variant="row" aria-live="polite" className="flex-1 text-center">
          {upperFirst(formatDate(monthMs, { month: 'long', year: 'numeric' }))}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('expeditions.calendar.nextMonth')}
          onPress={() => setMonthMs(addMonths(monthMs, 1).getTime())}
        />
      </View>
      <View aria-hidden className="flex-row">
        {listWeekDays(nowMs).map((dayMs) => (
          <Text
            key={dayMs}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {formatDate(dayMs, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      {/* Always six weeks high, so that the month buttons stay in position between months. */}
      <View role="radiogroup" aria-label={t('expeditions.form.date')} className="h-[264px]">
        {listMonthWeeks(monthMs).map((weekDays) => (
          <View key={weekDays[0]} className="flex-row">
            {weekDays.map((dayMs) =>
              isSameMonth(dayMs, monthMs) ? (
                <CalendarDay
                  key={dayMs}
                  dayMs={dayMs}
                  nowMs={nowMs}
                  isSelected={isSameDay(dayMs, selectedMs)}
                  onPress={() => onSelectDay(dayMs)}
                />
              ) : (
                <View key={dayMs} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}
