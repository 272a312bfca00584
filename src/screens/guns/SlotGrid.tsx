import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import type { ResolvedSlot } from '@/domain/guns/loadout';
import { useLocale } from '@/hooks/useLocale';

import { AttachmentPicker } from './AttachmentPicker';
import { type SlotColumnCount, SlotTile } from './SlotTile';

/** Below this window width, at the default text size, a long word does not fit in a column. */
const MIN_MULTI_COLUMN_WIDTH = 360;

function getColumnCount(slots: readonly ResolvedSlot[], scaledWidth: number): SlotColumnCount {
  const hasStatusChip = slots.some(
    ({ status }) => status === 'removed' || status === 'incompatible',
  );
  if (scaledWidth < MIN_MULTI_COLUMN_WIDTH || hasStatusChip || slots.length === 1) return 1;
  return slots.length === 3 ? 3 : 2;
}

type SlotGridProps = { weapon: CatalogWeapon | undefined; slots: readonly ResolvedSlot[] };

export function SlotGrid({ weapon, slots }: SlotGridProps): ReactNode {
  const { t } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  // The slot outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [picker, setPicker] = useState<{ slotId: string; isOpen: boolean }>();
  const columnCount = getColumnCount(slots, width / fontScale);

  if (weapon && slots.length === 0) {
    return <NoticeCard icon="information-outline" message={t('guns.noSlots')} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {slots.map((slot) => (
        <SlotTile
          key={slot.id}
          slot={slot}
          columnCount={columnCount}
          onPress={() => setPicker({ slotId: slot.id, isOpen: true })}
        />
      ))}
      {picker && (
        <AttachmentPicker
          weapon={weapon}
          slotId={picker.slotId}
          selectedId={slots.find(({ id }) => id === picker.slotId)?.attachmentId}
          isOpen={picker.isOpen}
          onClose={() => setPicker({ ...picker, isOpen: false })}
        />
      )}
    </View>
  );
}
