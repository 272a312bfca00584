import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RemovedChip } from '@/components/RemovedChip';
import { Text } from '@/components/ui/Text';

import { useMapName } from './useMapName';

type RemovedMapNoticeProps = { mapId: string };

/** Names the map `mapId` if it was removed from the game, and otherwise renders nothing. */
export function RemovedMapNotice({ mapId }: RemovedMapNoticeProps): ReactNode {
  const { name, isRemoved } = useMapName(mapId);
  if (!isRemoved) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2 px-1">
      <Text variant="label">{name}</Text>
      <RemovedChip />
    </View>
  );
}
