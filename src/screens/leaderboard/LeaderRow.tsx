import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { LeaderEntry } from '@/types/leaderboard';

import { PlayerAvatar } from './PlayerAvatar';

type LeaderRowProps = { entry: LeaderEntry };

export function LeaderRow({ entry: { rank, player, score } }: LeaderRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  return (
    <View
      accessible
      // The list has no control, so a hardware keyboard scrolls it by focusing rows.
      tabIndex={0}
      role="group"
      aria-label={t('leaderboard.entry', { rank, player, count: score })}
      className="flex-row items-center gap-3 rounded-row bg-surface py-2.5 pl-3 pr-4"
    >
      <Text variant="label" color="muted" isNumeric className="min-w-6 text-center">
        {formatNumber(rank)}
      </Text>
      <PlayerAvatar player={player} color="muted" size="small" />
      <Text variant="row" className="flex-1">
        {player}
      </Text>
      <Text variant="row" isNumeric>
        {formatNumber(score)}
      </Text>
    </View>
  );
}
