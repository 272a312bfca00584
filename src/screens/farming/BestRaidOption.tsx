import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { MapThumbnail } from '@/components/MapThumbnail';
import { Badge } from '@/components/ui/Badge';
import { ChipButton } from '@/components/ui/ChipButton';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { SurfaceFade } from '@/components/ui/SurfaceFade';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { RaidOption } from '@/domain/farming/nextRaid';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { joinDetails } from '@/utils/joinDetails';

import { formatRaidReasons } from './farmingText';

const PREVIEW_ITEM_COUNT = 5;
/** In a narrower window the tile of the hidden count takes the space of the last item. */
const MIN_FULL_PREVIEW_WIDTH = 375;
const PREVIEW_QUEST_COUNT = 2;

type BestRaidOptionProps = { option: RaidOption; onPress(): void };

export function BestRaidOption({ option, onPress }: BestRaidOptionProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { map, neededItems, quests } = option;
  const { width } = useWindowDimensions();
  const previewItemCount =
    width < MIN_FULL_PREVIEW_WIDTH ? PREVIEW_ITEM_COUNT - 1 : PREVIEW_ITEM_COUNT;
  const hiddenItemCount = neededItems.length - previewItemCount;
  return (
    <View className="gap-2 pb-3">
      <Touchable testID="best-raid-option" onPress={() => onPress()}>
        <View>
          <MapThumbnail map={map} className="h-32" />
          <SurfaceFade height={84} />
        </View>
        <View className="-mt-7 flex-row items-center gap-2 pl-4 pr-3">
          <View className="flex-1 gap-0.5">
            <FittedText variant="title">{locale.localizeText(map.name)}</FittedText>
            <Text variant="label" color="primary">
              {formatRaidReasons(option, locale)}
            </Text>
          </View>
          <Icon name="chevron-right" color="muted" size={20} />
        </View>
      </Touchable>
      {quests.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 px-4">
          {quests.slice(0, PREVIEW_QUEST_COUNT).map(({ id, name }) => (
            <ChipButton
              key={id}
              role="link"
              isCompact
              isSelected
              icon="flag-variant"
              iconColor="primary"
              label={locale.localizeText(name)}
              onPress={() => openScreen('QuestDetail', { questId: id })}
            />
          ))}
        </View>
      )}
      {neededItems.length > 0 && (
        <View className="flex-row gap-2.5 pl-4 pt-1.5">
          {neededItems.slice(0, previewItemCount).map(({ item, missingQuantity }) => (
            <Touchable
              key={item.id}
              aria-label={joinDetails(
                locale.localizeText(item.name),
                locale.t('farming.neededQuantity', { quantity: missingQuantity }),
              )}
              onPress={() => openScreen('FarmingGuide', { itemId: item.id })}
            >
              <ItemIcon item={item} size={44} />
              <Badge label={locale.formatNumber(missingQuantity)} />
            </Touchable>
          ))}
          {hiddenItemCount > 0 && (
            <Touchable
              aria-label={locale.t('farming.nextRaid.itemCount', { count: neededItems.length })}
              onPress={() => onPress()}
              className="h-11 w-11 items-center justify-center rounded-xl bg-control"
            >
              <Text variant="label" allowFontScaling={false}>
                +{locale.formatNumber(hiddenItemCount)}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}
