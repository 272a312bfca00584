import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glow } from '@/components/ui/Glow';
import type { LeaderEntry } from '@/types/leaderboard';

import { PodiumColumn } from './PodiumColumn';

export const PODIUM_SIZE = 3;

type PodiumProps = {
  /** In rank order. A position without an entry is drawn vacant. */
  entries: readonly LeaderEntry[];
};

export function Podium({ entries: [first, second, third] }: PodiumProps): ReactNode {
  return (
    <View className="w-full flex-row items-end gap-2 pt-4">
      <Glow color="legendary" opacity={0.2} centerY={36} radius={36} />
      <PodiumColumn position={2} entry={second} />
      <PodiumColumn position={1} entry={first} />
      <PodiumColumn position={3} entry={third} />
    </View>
  );
}
