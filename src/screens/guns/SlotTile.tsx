import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { RemovedChip } from '@/components/RemovedChip';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ResolvedSlot } from '@/domain/guns/loadout';
import { useLocale } from '@/hooks/useLocale';
import { formatSlotName } from '@/i18n/gunText';
import { joinDetails } from '@/utils/joinDetails';

import { EmptySlotIcon } from './EmptySlotIcon';
import { usePartName } from './usePartName';

const LAYOUTS_BY_COLUMN_COUNT = {
  1: {
    classes: 'basis-full flex-row gap-3 p-2.5',
    textClasses: 'text-left',
    nameVariant: 'label',
    iconSize: 44,
  },
  2: {
    classes: 'basis-2/5 flex-row gap-2 py-2.5 pl-2.5 pr-1',
    textClasses: 'text-left',
    nameVariant: 'caption',
    iconSize: 44,
  },
  3: {
    classes: 'basis-1/4 gap-1 px-1.5 py-2.5',
    textClasses: 'text-center',
    nameVariant: 'caption',
    iconSize: 48,
  },
} as const;

export type SlotColumnCount = keyof typeof LAYOUTS_BY_COLUMN_COUNT;

type SlotTileProps = {
  slot: ResolvedSlot;
  columnCount: SlotColumnCount;
  onPress(slotId: string): void;
};

export function SlotTile({ slot, columnCount, onPress }: SlotTileProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { classes, textClasses, nameVariant, iconSize } = LAYOUTS_BY_COLUMN_COUNT[columnCount];
  const slotName = formatSlotName(slot.id, locale);
  const attachmentName = usePartName(slot.attachmentId);
  return (
    <Touchable
      testID={`gun-slot-${slot.id}`}
      aria-label={joinDetails(
        t('guns.labelledValue', { label: slotName, value: attachmentName }),
        slot.status === 'removed' && t('common.removedFromGame'),
        slot.status === 'incompatible' && t('guns.incompatible'),
      )}
      onPress={() => onPress(slot.id)}
      className={`grow items-center rounded-row bg-surface ${classes}`}
    >
      {slot.status === 'empty' ? (
        <EmptySlotIcon icon="plus" size={iconSize} />
      ) : (
        <ItemIcon item={slot.attachment?.item} size={iconSize} />
      )}
      <View className="max-w-full shrink gap-0.5">
        <Text variant="secondary" className={textClasses}>
          {slotName}
        </Text>
        <Text variant={nameVariant} className={textClasses}>
          {attachmentName}
        </Text>
        {slot.status === 'removed' && <RemovedChip />}
        {slot.status === 'incompatible' && (
          <Chip
            icon="alert-outline"
            color="warning"
            label={t('guns.incompatible')}
            className="self-start"
          />
        )}
      </View>
    </Touchable>
  );
}
