import type { ReactNode } from 'react';

import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { Chip } from '@/components/ui/Chip';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

type DemandChipProps = { item: Item };

/** Renders nothing unless the goals in scope still need `item`. */
export function DemandChip({ item }: DemandChipProps): ReactNode {
  const { t } = useLocale();
  const { remainingDemand } = useKeepDecision(item);
  if (remainingDemand === 0) return null;
  return (
    <Chip {...KEEP_LABEL_STYLES.keep} label={t('traders.needed', { quantity: remainingDemand })} />
  );
}
