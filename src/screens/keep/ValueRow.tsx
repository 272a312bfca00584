import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeepHintLine } from '@/components/keep/KeepHintLine';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { KeepReason } from '@/components/keep/KeepReason';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CoveredShortfall } from '@/domain/keep/scrapAdvice';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { CoveredShortfallRow } from './CoveredShortfallRow';
import { KeepItemSummary } from './KeepItemSummary';

type ValueRowProps = { item: Item; coveredShortfalls?: CoveredShortfall[] };

/** A row of the Sell or Scrap tab. `coveredShortfalls` turns it into scrap advice. */
export function ValueRow({ item, coveredShortfalls }: ValueRowProps): ReactNode {
  const openScreen = useOpenScreen();
  const { isSurplusOnly } = useKeepDecision(item);
  return (
    <View testID={`keep-row-${item.id}`} className="rounded-row bg-surface">
      <Touchable
        onPress={() => openScreen('ItemDetail', { itemId: item.id })}
        className="gap-2 p-2.5"
      >
        <View className="flex-row items-center gap-1">
          <KeepItemSummary item={item}>
            <KeepReason item={item} />
            {isSurplusOnly && (
              <View className="items-start pt-1">
                <KeepLabelChip item={item} />
              </View>
            )}
          </KeepItemSummary>
          <Icon name="chevron-right" color="muted" size={20} />
        </View>
        <KeepHintLine item={item} />
      </Touchable>
      {coveredShortfalls?.map((shortfall) => (
        <CoveredShortfallRow key={shortfall.material.id} shortfall={shortfall} />
      ))}
    </View>
  );
}
