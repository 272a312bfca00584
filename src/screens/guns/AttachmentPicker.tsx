import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { CatalogWeapon } from '@/domain/guns/gunCatalog';
import { listCompatibleAttachments, setAttachment } from '@/domain/guns/loadout';
import { useLocale } from '@/hooks/useLocale';
import { formatSlotName } from '@/i18n/gunText';
import { gunBuildStore } from '@/stores/gunBuildStore';
import { playSelectionHaptic } from '@/utils/haptics';

import { AttachmentList } from './AttachmentList';
import { useGunCatalog } from './useGunCatalog';

type AttachmentPickerProps = {
  weapon: CatalogWeapon | undefined;
  slotId: string;
  selectedId: string | undefined;
  isOpen: boolean;
  onClose(): void;
};

export function AttachmentPicker({
  weapon,
  slotId,
  selectedId,
  isOpen,
  onClose,
}: AttachmentPickerProps): ReactNode {
  const locale = useLocale();
  const gunCatalog = useGunCatalog();
  const title = formatSlotName(slotId, locale);
  const attachments = weapon ? listCompatibleAttachments(weapon, slotId, gunCatalog) : [];

  function selectAttachment(attachmentId: string | undefined): void {
    playSelectionHaptic();
    gunBuildStore.updateDraft((draft) => setAttachment(draft, slotId, attachmentId));
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={weapon && locale.localizeText(weapon.item.name)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <AttachmentList
        slotName={title}
        attachments={attachments}
        selectedId={selectedId}
        onSelect={selectAttachment}
      />
    </Sheet>
  );
}
