import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { parseWeaponName } from '@/domain/guns/weaponFamilies';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatKeepReason } from '@/i18n/keepText';
import type { Item } from '@/types/item';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

const MAX_TITLE_WIDTH_WITH_ICON_EM = 15;

type CenterItemCardProps = { item: Item };

/** The line limits keep the height constant, so that the canvas does not resize at each tap. */
export function CenterItemCard({ item }: CenterItemCardProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const decision = useKeepDecision(item);
  // The perks of an amplified weapon are the label of the centre node.
  const { title } = parseWeaponName(locale.localizeText(item.name));
  const hasIcon = !isNarrow && estimateTextWidth(title) <= MAX_TITLE_WIDTH_WITH_ICON_EM;
  return (
    <Touchable
      testID="graph-center-card"
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      className={`min-h-[76px] flex-1 flex-row items-center gap-2.5 rounded-row bg-surface py-2 pr-1.5 ${hasIcon ? 'pl-3' : 'pl-3.5'}`}
    >
      {hasIcon && <ItemIcon item={item} size={48} />}
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={1}>
          {title}
        </Text>
        <View className="flex-row items-center gap-2">
          <KeepLabelChip item={item} />
          <Text variant="secondary" numberOfLines={2} className="flex-1">
            {formatKeepReason(decision, locale)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color="muted" size={20} />
    </Touchable>
  );
}
