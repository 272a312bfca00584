import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useLocale } from '@/hooks/useLocale';

import { CostItemRow } from './CostItemRow';
import { RequiredValueCard } from './RequiredValueCard';

type OfferCostSectionProps = { offer: ResolvedOffer };

/** The items that a barter takes: all of a fixed list, or any mix up to a required value. */
export function OfferCostSection({ offer }: OfferCostSectionProps): ReactNode {
  const { t } = useLocale();
  const { costItems, requiredValue, acceptsAnyFirearm } = offer;
  const rows = (
    <View testID="barter-cost-items" className="-mx-3">
      {acceptsAnyFirearm && (
        <ListRow
          title={t('traders.barter.anyFirearm')}
          leading={<IconTile icon="pistol" color="muted" size={44} />}
        />
      )}
      {costItems.map((costItem, index) => (
        <CostItemRow key={index} costItem={costItem} requiredValue={requiredValue} />
      ))}
    </View>
  );

  if (requiredValue === undefined)
    return <Section title={t('traders.barter.cost')}>{rows}</Section>;
  return (
    <View className="gap-1">
      <RequiredValueCard offer={offer} requiredValue={requiredValue} />
      {rows}
    </View>
  );
}
