import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Chip } from '../ui/Chip';

export function StaleOfferChip(): ReactNode {
  const { t } = useLocale();
  return (
    <Chip
      icon="clock-alert-outline"
      color="warning"
      label={t('traders.rotation.stale')}
      className="mt-1 self-start"
    />
  );
}
