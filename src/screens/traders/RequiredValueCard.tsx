import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { computeSurplusBarterValue } from '@/domain/traders/valueBarter';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

type RequiredValueCardProps = { offer: ResolvedOffer; requiredValue: number };

/** The value that a barter requires, against the surplus in the inventory. */
export function RequiredValueCard({ offer, requiredValue }: RequiredValueCardProps): ReactNode {
  const { t } = useLocale();
  const surplusValue = useKeepSelector((context) => computeSurplusBarterValue(offer, context));
  const coveredValue = Math.min(surplusValue, requiredValue);
  const color = coveredValue === requiredValue ? 'primary' : 'warning';
  return (
    <Card tint={color} className="gap-0.5 p-4">
      <Text variant="heading" role="heading">
        {t('traders.barter.requiredValue', { value: requiredValue })}
      </Text>
      <Text variant="secondary">
        {t('traders.barter.surplus', { value: coveredValue, total: requiredValue })}
      </Text>
      <ProgressBar value={coveredValue} total={requiredValue} color={color} className="mt-2" />
    </Card>
  );
}
