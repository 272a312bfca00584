import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isFutureDay } from '@/domain/expeditions/expeditionRules';
import { useLocale } from '@/hooks/useLocale';

const FULL_DATE_FORMAT: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
};

type CalendarDayProps = { dayMs: number; nowMs: number; isSelected: boolean; onPress(): void };

export function CalendarDay({ dayMs, nowMs, isSelected, onPress }: CalendarDayProps): ReactNode {
  const { formatDate, formatNumber } = useLocale();
  const unselectedColor = isFutureDay(dayMs, nowMs) ? 'muted' : 'foreground';
  const borderClass = isSameDay(dayMs, nowMs) ? 'border-primary' : 'border-transparent';
  return (
    <Touchable
      role="radio"
      aria-label={formatDate(dayMs, FULL_DATE_FORMAT)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="h-11 flex-1 items-center justify-center"
    >
      <View
        className={`h-10 w-10 items-center justify-center rounded-full border ${borderClass} ${isSelected ? 'bg-primary' : 'bg-surface'}`}
      >
        <Text
          variant="row"
          color={isSelected ? 'background' : unselectedColor}
          maxFontSizeMultiplier={1.3}
          isNumeric
        >
          {formatNumber(new Date(dayMs).getDate())}
        </Text>
      </View>
    </Touchable>
  );
}
