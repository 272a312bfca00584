import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';
import { SECOND_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatCountdown, formatShortDuration } from '@/i18n/durationText';

import { Text } from './ui/Text';

export type CountdownProps = {
  /** ISO 8601 date-time. */
  endsAt: string;
  color: ColorName;
};

/** The time left until `endsAt`. Screen readers get the short form, which changes less often. */
export function Countdown({ endsAt, color }: CountdownProps): ReactNode {
  const locale = useLocale();
  const remainingMs = Date.parse(endsAt) - useNow(SECOND_MS);
  return (
    <Text
      role="timer"
      aria-label={formatShortDuration(remainingMs, locale)}
      variant="title"
      color={color}
      isNumeric
      maxFontSizeMultiplier={1.15}
    >
      {formatCountdown(remainingMs, locale)}
    </Text>
  );
}
