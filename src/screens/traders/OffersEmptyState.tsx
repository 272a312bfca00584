import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useLocale } from '@/hooks/useLocale';
import type { OfferKind } from '@/types/trader';

const ICONS: Record<OfferKind, IconName> = {
  buy: 'storefront-outline',
  sell: 'tag-outline',
  barter: 'swap-horizontal',
};

type OffersEmptyStateProps = {
  traderName: string;
  kind: OfferKind;
  suggestedKind: OfferKind;
  onSelectKind(kind: OfferKind): void;
};

export function OffersEmptyState({
  traderName,
  kind,
  suggestedKind,
  onSelectKind,
}: OffersEmptyStateProps): ReactNode {
  const { t } = useLocale();
  const action = {
    label: t(`traders.showList.${suggestedKind}`),
    onPress: () => onSelectKind(suggestedKind),
  };
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`traders.empty.${kind}.title`)}
      message={t(`traders.empty.${kind}.message`, { trader: traderName })}
      action={suggestedKind === kind ? undefined : action}
    />
  );
}
