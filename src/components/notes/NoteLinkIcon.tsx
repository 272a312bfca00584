import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NoteLink } from '@/types/note';

import { useLinkTargets } from './useLinkTargets';
import { EnemyPicture } from '../enemies/EnemyPicture';
import { ItemIcon } from '../items/ItemIcon';
import { MapThumbnail } from '../MapThumbnail';
import { IconTile } from '../ui/IconTile';

type NoteLinkIconProps = { link: NoteLink | undefined };

/** The picture of the linked record, or a note glyph when there is no link. */
export function NoteLinkIcon({ link }: NoteLinkIconProps): ReactNode {
  const targets = useLinkTargets();
  switch (link?.linkType) {
    case undefined:
      return <IconTile icon="notebook-outline" color="primary" />;
    case 'map': {
      const map = targets.map.get(link.linkId);
      if (!map) return <IconTile icon="map-outline" color="info" />;
      return <MapThumbnail map={map} className="h-10 w-10 rounded-xl" />;
    }
    case 'item':
      return <ItemIcon item={targets.item.get(link.linkId)} />;
    case 'enemy': {
      const enemy = targets.enemy.get(link.linkId);
      if (!enemy) return <IconTile icon="robot-angry" color="error" />;
      return (
        <View className="h-10 w-10 overflow-hidden rounded-xl">
          <EnemyPicture enemy={enemy} glyphSize={22} />
        </View>
      );
    }
  }
}
