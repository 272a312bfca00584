import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { Chip } from './ui/Chip';

export function RemovedChip(): ReactNode {
  const { t } = useLocale();
  return (
    <Chip
      icon="archive-off-outline"
      color="error"
      label={t('common.removedFromGame')}
      className="max-w-full self-start"
    />
  );
}
