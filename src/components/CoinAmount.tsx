import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';

const ICON_SIZES = { label: 13, row: 14, hero: 22 };

type CoinAmountProps = { amount: number; variant?: keyof typeof ICON_SIZES };

export function CoinAmount({ amount, variant = 'label' }: CoinAmountProps): ReactNode {
  const { t, formatNumber } = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.coins', { count: amount })}
      className="flex-row items-center gap-1"
    >
      <Icon name="hexagon-slice-6" color="warning" size={ICON_SIZES[variant]} />
      <Text variant={variant} isNumeric>
        {formatNumber(amount)}
      </Text>
    </View>
  );
}
