import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import type { ResolvedSlot } from '@/domain/guns/loadout';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

import { AttachmentPicker } from './AttachmentPicker';
import { type SlotColumnCount, SlotTile } from './SlotTile';

function getColumnCount(slots: readonly ResolvedSlot[], isNarrow: boolean): SlotColumnCount {
  const hasStatusChip = slots.some(
    ({ status }) => status === 'removed' || status === 'incompatible',
  );
  if (isNarrow || hasStatusChip || slots.length === 1) return 1;
  return slots.length === 3 ? 3 : 2;
}

type SlotGridProps = { weapon: CatalogWeapon | undefined; slots: readonly ResolvedSlot[] };

export function SlotGrid({ weapon, slots }: SlotGridProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  // The slot outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [picker, setPicker] = useState<{ slotId: string; isOpen: boolean }>();
  const openPicker = (slotId: string): void => setPicker({ slotId, isOpen: true });
  const columnCount = getColumnCount(slots, isNarrow);

  if (weapon && slots.length === 0) {
    return <NoticeCard icon="information-outline" message={t('guns.noSlots')} />;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {slots.map((slot) => (
        <SlotTile key={slot.id} slot={slot} columnCount={columnCount} onPress={openPicker} />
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
