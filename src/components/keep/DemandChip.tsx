import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { KEEP_LABEL_STYLES } from './keepLabelStyles';

type DemandChipProps = { item: Item; className?: string };

/** Renders nothing unless the goals in scope still need `item`. */
export function DemandChip({ item, className }: DemandChipProps): ReactNode {
  const { t } = useLocale();
  const { remainingDemand } = useKeepDecision(item);
  if (remainingDemand === 0) return null;
  return (
    <Chip
      {...KEEP_LABEL_STYLES.keep}
      label={t('farming.neededQuantity', { quantity: remainingDemand })}
      className={className}
    />
  );
}
