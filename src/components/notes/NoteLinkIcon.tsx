import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NoteLink } from '@/types/note';

import type { LinkTargets } from './useLinkTargets';
import { EnemyPicture } from '../enemies/EnemyPicture';
import { ItemIcon } from '../items/ItemIcon';
import { MapThumbnail } from '../MapThumbnail';
import { IconTile } from '../ui/IconTile';

type NoteLinkIconProps = { link: NoteLink; targets: LinkTargets };

/** The picture of the linked record. */
export function NoteLinkIcon({ link, targets }: NoteLinkIconProps): ReactNode {
  switch (link.linkType) {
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
