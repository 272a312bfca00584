import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';
import type { NoteLink } from '@/types/note';

import { useLinkTargets } from './useLinkTargets';
import { ItemIcon } from '../items/ItemIcon';
import { IconTile } from '../ui/IconTile';
import { Picture } from '../ui/Picture';

const PICTURE_STYLE = { width: 40, height: 40, borderRadius: 12, backgroundColor: COLORS.control };

type NoteLinkIconProps = { link: NoteLink | undefined };

/** The picture of the linked record, or a note glyph when there is no link. */
export function NoteLinkIcon({ link }: NoteLinkIconProps): ReactNode {
  const targets = useLinkTargets();
  switch (link?.linkType) {
    case undefined:
      return <IconTile icon="notebook-outline" color="primary" />;
    case 'map':
      return <IconTile icon="map-outline" color="info" />;
    case 'item':
      return <ItemIcon item={targets.item.get(link.linkId)} />;
    case 'enemy':
      return (
        <Picture
          url={targets.enemy.get(link.linkId)?.imageUrl}
          style={PICTURE_STYLE}
          fallback={<IconTile icon="robot-angry-outline" color="error" />}
        />
      );
  }
}
