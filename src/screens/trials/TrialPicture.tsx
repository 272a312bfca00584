import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/ui/Glow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { applyOpacity, type ColorName } from '@/constants/theme';
import type { Mention } from '@/domain/mentions';
import type { Trial, TrialKind } from '@/types/trial';

const TILE_SIZE = { width: 52, height: 52 };
const ITEM_PICTURE_SIZE = { width: 42, height: 42 };

const KIND_STYLES: Record<TrialKind, { icon: IconName; color: ColorName }> = {
  combat: { icon: 'crosshairs', color: 'error' },
  search: { icon: 'archive-search', color: 'info' },
  other: { icon: 'flag-checkered', color: 'planner' },
};

type TrialPictureProps = { trial: Trial; mentions: Mention[] };

/** The trial's own picture, else that of a record which it names, else the glyph of its kind. */
export function TrialPicture({ trial, mentions }: TrialPictureProps): ReactNode {
  const { icon, color } = KIND_STYLES[trial.kind];
  const mention = mentions.find(({ imageUrl }) => imageUrl);
  const mentionPicture = (
    <Picture
      url={mention?.imageUrl}
      style={mention?.kind === 'item' ? ITEM_PICTURE_SIZE : TILE_SIZE}
      fallback={<Icon name={icon} color={color} size={26} />}
    />
  );
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-[14px]"
      style={[TILE_SIZE, { backgroundColor: applyOpacity(color, 0.12) }]}
    >
      <Glow color={color} radius={70} />
      <Picture url={trial.imageUrl} style={TILE_SIZE} fallback={mentionPicture} />
    </View>
  );
}
