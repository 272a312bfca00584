import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Glow } from '@/components/ui/Glow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { LeaderEntry } from '@/types/leaderboard';

import { PlayerAvatar } from './PlayerAvatar';

const POSITION_STYLES = {
  1: { color: 'legendary', avatarSize: 'large', baseHeight: 104 },
  2: { color: 'epic', avatarSize: 'medium', baseHeight: 80 },
  3: { color: 'rare', avatarSize: 'medium', baseHeight: 62 },
} as const;

type PodiumColumnProps = { position: keyof typeof POSITION_STYLES; entry: LeaderEntry | undefined };

export function PodiumColumn({ position, entry }: PodiumColumnProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { color, avatarSize, baseHeight } = POSITION_STYLES[position];
  const accessibilityLabel =
    entry && t('leaderboard.entry', { rank: entry.rank, player: entry.player, count: entry.score });
  return (
    <View
      accessible={entry !== undefined}
      role="group"
      aria-label={accessibilityLabel}
      aria-hidden={entry === undefined}
      className="flex-1 items-center"
    >
      {position === 1 && <Icon name={entry ? 'crown' : 'crown-outline'} color={color} size={28} />}
      <PlayerAvatar player={entry?.player} color={color} size={avatarSize} />
      {entry && (
        <View className="mt-2 w-full">
          <Text variant="label" maxFontSizeMultiplier={1.15} className="text-center">
            {entry.player}
          </Text>
          <Text variant="secondary" color={color} isNumeric className="text-center">
            {formatNumber(entry.score)}
          </Text>
        </View>
      )}
      <Card
        tint={color}
        className="mt-2.5 w-full items-center justify-center"
        style={{ height: baseHeight }}
      >
        <Glow color={color} centerY={0} radius={90} />
        <Text variant="hero" color={color} allowFontScaling={false}>
          {formatNumber(entry?.rank ?? position)}
        </Text>
      </Card>
    </View>
  );
}
