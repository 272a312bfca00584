import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/ui/Glow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { applyOpacity, type ColorName } from '@/constants/theme';
import type { TrialMention } from '@/domain/trials/trialMentions';
import type { Trial, TrialKind } from '@/types/trial';

const KIND_STYLES: Record<TrialKind, { icon: IconName; color: ColorName }> = {
  combat: { icon: 'crosshairs', color: 'error' },
  search: { icon: 'archive-search', color: 'info' },
  other: { icon: 'flag-checkered', color: 'planner' },
};

type TrialPictureProps = { trial: Trial; mentions: TrialMention[]; size: number };

/** The trial's own picture, else that of a record which it names, else the glyph of its kind. */
export function TrialPicture({ trial, mentions, size }: TrialPictureProps): ReactNode {
  const { icon, color } = KIND_STYLES[trial.kind];
  const mentionPicture = (
    <Picture
      url={mentions.find(({ imageUrl }) => imageUrl)?.imageUrl}
      contentFit="contain"
      style={{ width: size * 0.8, height: size * 0.8 }}
      fallback={<Icon name={icon} color={color} size={Math.round(size / 2)} />}
    />
  );
  return (
    <View
      className="items-center justify-center overflow-hidden"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        backgroundColor: applyOpacity(color, 0.12),
      }}
    >
      <Glow color={color} radius={70} />
      <Picture
        url={trial.imageUrl}
        contentFit="cover"
        style={{ width: size, height: size }}
        fallback={mentionPicture}
      />
    </View>
  );
}
