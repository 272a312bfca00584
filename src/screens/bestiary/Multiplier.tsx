import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

export function getMultiplierColor(value: number): ColorName {
  if (value === 1) return 'muted';
  return value > 1 ? 'primary' : 'error';
}

type MultiplierProps = { value: number };

export function Multiplier({ value }: MultiplierProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <Text variant="row" color={getMultiplierColor(value)} isNumeric>
      ×{formatNumber(value)}
    </Text>
  );
}
