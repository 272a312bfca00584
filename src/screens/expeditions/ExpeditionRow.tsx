import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { RemovedChip } from '@/components/RemovedChip';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ExpeditionHistoryRow } from '@/domain/expeditions/historyRows';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { joinDetails } from '@/utils/joinDetails';

import { OUTCOME_STYLES } from './outcomeStyles';
import { useMapName } from './useMapName';

type ExpeditionRowProps = { row: ExpeditionHistoryRow };

export function ExpeditionRow({ row }: ExpeditionRowProps): ReactNode {
  const { id, mapId, date, outcome, lootValue, notes } = row.expedition;
  const { t, formatTime } = useLocale();
  const openScreen = useOpenScreen();
  const map = useMapName(mapId);
  return (
    <ListGroupRow isFirst={row.isFirstOfDay} isLast={row.isLastOfDay}>
      <Touchable
        testID="expedition-row"
        onPress={() => openScreen('ExpeditionEditor', { expeditionId: id })}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <IconTile {...OUTCOME_STYLES[outcome]} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Text variant="row">{map.name}</Text>
              <Text variant="secondary">
                {joinDetails(t(`expeditions.outcomes.${outcome}`), formatTime(date))}
              </Text>
            </View>
            {outcome === 'extracted' && <CoinAmount amount={lootValue} variant="row" />}
            {outcome === 'died' && lootValue > 0 && (
              <Text variant="secondary" className="max-w-[45%] text-right">
                {t('expeditions.lostValue', { value: lootValue })}
              </Text>
            )}
          </View>
          {notes !== '' && (
            <Text variant="secondary" color="foreground" numberOfLines={1}>
              {notes}
            </Text>
          )}
          {map.isRemoved && <RemovedChip />}
        </View>
      </Touchable>
    </ListGroupRow>
  );
}
