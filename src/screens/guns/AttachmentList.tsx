import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { CatalogAttachment } from '@/domain/guns/gunCatalog';

import { AttachmentOption } from './AttachmentOption';

/** This many options fill a phone's screen. The others mount after the sheet has started to open. */
const INITIAL_OPTION_COUNT = 7;

type AttachmentListProps = {
  slotName: string;
  attachments: CatalogAttachment[];
  selectedId: string | undefined;
  onSelect(attachmentId: string | undefined): void;
};

export function AttachmentList({
  slotName,
  attachments,
  selectedId,
  onSelect,
}: AttachmentListProps): ReactNode {
  const optionCount = useDeferredValue(Infinity, INITIAL_OPTION_COUNT);
  return (
    <View role="radiogroup" aria-label={slotName} className="gap-2">
      <AttachmentOption isSelected={selectedId === undefined} onSelect={onSelect} />
      {attachments.slice(0, optionCount).map((attachment) => (
        <AttachmentOption
          key={attachment.id}
          attachment={attachment}
          isSelected={attachment.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
