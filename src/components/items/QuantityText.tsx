import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Text, type TextVariant } from '../ui/Text';

type QuantityTextProps = { quantity: number; variant?: TextVariant };

export function QuantityText({ quantity, variant = 'row' }: QuantityTextProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <Text variant={variant} isNumeric>
      ×{formatNumber(quantity)}
    </Text>
  );
}
