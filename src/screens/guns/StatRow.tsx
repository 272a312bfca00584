import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { describeChange, formatSignedNumber } from '@/i18n/gunText';

import { getBenefitColor } from './benefitColor';

type StatRowProps = PropsWithChildren<{
  label: string;
  value: string;
  /** The part of `value` that comes from attachments. */
  change: number;
  isBenefit: boolean;
}>;

export function StatRow({ label, value, change, isBenefit, children }: StatRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const changeText = formatSignedNumber(change, locale);
  const accessibilityLabel =
    change === 0
      ? t('guns.labelledValue', { label, value })
      : t('guns.changedValue', {
          label,
          value,
          change: describeChange(changeText, isBenefit, locale),
        });
  return (
    <View accessible role="group" aria-label={accessibilityLabel} className="gap-1">
      <View className="flex-row items-baseline gap-2">
        <Text className="flex-1">{label}</Text>
        {change !== 0 && (
          <Text variant="label" color={getBenefitColor(isBenefit)} isNumeric>
            {changeText}
          </Text>
        )}
        <Text variant="row" isNumeric>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}
