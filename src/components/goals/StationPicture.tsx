import type { ReactNode } from 'react';

import type { HideoutStation } from '@/types/hideout';

import { GOAL_STYLES } from './goalStyles';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Picture } from '../ui/Picture';

/** Glyphs by station id, for the stations that the source has no picture of. */
const FALLBACK_ICONS = new Map<string, IconName>([
  ['research_station', 'flask'],
  ['scrappy', 'bird'],
  ['stash', 'archive'],
]);

type StationPictureProps = { station: HideoutStation; size: number };

export function StationPicture({ station, size }: StationPictureProps): ReactNode {
  const icon = FALLBACK_ICONS.get(station.id) ?? GOAL_STYLES.hideout.icon;

  return (
    <Picture
      url={station.imageUrl}
      contentFit="contain"
      style={{ width: size, height: size }}
      fallback={<IconTile icon={icon} color={GOAL_STYLES.hideout.color} size={size} />}
    />
  );
}
