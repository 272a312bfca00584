import type { ReactNode } from 'react';

import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { formatKeepLabel } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { KEEP_LABEL_STYLES } from './keepLabelStyles';
import { Chip } from '../ui/Chip';

type KeepLabelChipProps = { item: Item };

export function KeepLabelChip({ item }: KeepLabelChipProps): ReactNode {
  const locale = useLocale();
  const decision = useKeepDecision(item);
  return (
    <Chip
      {...KEEP_LABEL_STYLES[decision.label ?? 'unknown']}
      label={formatKeepLabel(decision, locale)}
      className="max-w-[140px]"
    />
  );
}
