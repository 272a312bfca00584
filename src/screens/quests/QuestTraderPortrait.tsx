import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationPicture } from '@/components/goals/StationPicture';
import { TraderPortrait } from '@/components/TraderPortrait';
import { useCatalog } from '@/hooks/useCatalog';
import type { TraderIdentity } from '@/types/trader';

type QuestTraderPortraitProps = { trader: TraderIdentity; size: number };

/** The portrait of a quest's trader, or the picture of the station that gives a research quest. */
export function QuestTraderPortrait({ trader, size }: QuestTraderPortraitProps): ReactNode {
  const station = useCatalog().stationsById.get(trader.id);
  if (!station) return <TraderPortrait trader={trader} size={size} />;
  return (
    <View className="overflow-hidden rounded-full">
      <StationPicture station={station} size={size} />
    </View>
  );
}
