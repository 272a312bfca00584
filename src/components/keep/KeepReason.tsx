import type { ReactNode } from 'react';

import { isOverrideAgainstDemand } from '@/domain/keep/keepRule';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { formatKeepReason } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { Text } from '../ui/Text';

type KeepReasonProps = { item: Item; isEmphasized?: boolean };

export function KeepReason({ item, isEmphasized = false }: KeepReasonProps): ReactNode {
  const locale = useLocale();
  const decision = useKeepDecision(item);
  const defaultColor = isEmphasized ? 'foreground' : 'muted';
  return (
    <Text variant="secondary" color={isOverrideAgainstDemand(decision) ? 'warning' : defaultColor}>
      {formatKeepReason(decision, locale)}
    </Text>
  );
}
