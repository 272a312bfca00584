import type { ReactNode } from 'react';

import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import type { NoteLink } from '@/types/note';

import type { LinkTargets } from './useLinkTargets';
import { RemovedChip } from '../RemovedChip';
import { Text, type TextVariant } from '../ui/Text';

type NoteLinkNameProps = { link: NoteLink; targets: LinkTargets; variant: TextVariant };

/** The name of the linked record, followed by a chip if it was removed from the game. */
export function NoteLinkName({ link, targets, variant }: NoteLinkNameProps): ReactNode {
  const { t, localizeText } = useLocale();
  const recordsById = targets[link.linkType];
  const lastKnownName = useLastKnownName(link.linkType, link.linkId);
  const record = recordsById.get(link.linkId);
  const isRemoved = !record && recordsById.size > 0;
  return (
    <>
      <Text variant={variant} className="shrink">
        {record ? localizeText(record.name) : (lastKnownName ?? t('common.unknownName'))}
      </Text>
      {isRemoved && <RemovedChip />}
    </>
  );
}
