import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MINUTE_MS } from '@/constants/time';
import { moveToDay } from '@/domain/expeditions/expeditionForm';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';

import { Calendar } from './Calendar';
import { formatDay } from './formatDay';

type DateFieldProps = { dateMs: number; error?: string; onChange(dateMs: number): void };

export function DateField({ dateMs, error, onChange }: DateFieldProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useNow(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dayText = formatDay(dateMs, nowMs, locale);

  function selectDay(dayMs: number): void {
    onChange(moveToDay(dateMs, dayMs));
    setIsSheetOpen(false);
  }

  return (
    <FormField label={t('expeditions.form.date')} error={error}>
      <Touchable
        testID="date-field"
        aria-label={t('expeditions.form.dateButton', { date: dayText })}
        onPress={() => setIsSheetOpen(true)}
        className={`min-h-[52px] flex-row items-center gap-3 rounded-control border bg-foreground/10 px-4 py-2 ${error ? 'border-error' : 'border-transparent'}`}
      >
        <Icon name="calendar-month-outline" color="muted" />
        <Text variant="row" className="flex-1">
          {dayText}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <Sheet
        title={t('expeditions.form.date')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Calendar selectedMs={dateMs} nowMs={nowMs} onSelectDay={selectDay} />
        <Button
          label={t('expeditions.today')}
          variant="secondary"
          onPress={() => selectDay(Date.now())}
        />
      </Sheet>
    </FormField>
  );
}
