import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { ItemListRow } from '@/components/items/ItemListRow';
import { Icon } from '@/components/ui/Icon';
import { ListSheet } from '@/components/ui/ListSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LevelUnlock } from '@/domain/hideout/levelUnlocks';
import { useLocale } from '@/hooks/useLocale';
import { joinDetails } from '@/utils/joinDetails';

const PREVIEW_ITEM_COUNT = 3;

type UnlocksRowProps = { title: string; unlocks: readonly LevelUnlock[] | undefined };

/** A preview of what a level unlocks, which opens the full list in a sheet named `title`. */
export function UnlocksRow({ title, unlocks }: UnlocksRowProps): ReactNode {
  const { t, compareText, localizeText } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!unlocks) return null;

  const sortedUnlocks = [...unlocks].sort((left, right) =>
    compareText(localizeText(left.item.name), localizeText(right.item.name)),
  );
  const label = t('hideout.unlocks', { count: unlocks.length });
  return (
    <>
      <Touchable
        testID="level-unlocks"
        aria-label={joinDetails(title, label)}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-11 flex-row items-center gap-2 pl-4 pr-3"
      >
        <Icon name="lock-open-variant-outline" color="planner" size={18} />
        <Text variant="secondary" color="foreground" className="flex-1">
          {label}
        </Text>
        <View className="flex-row gap-1">
          {sortedUnlocks.slice(0, PREVIEW_ITEM_COUNT).map(({ item, kind }) => (
            <ItemIcon key={`${kind}:${item.id}`} item={item} size={26} />
          ))}
        </View>
        <Icon name="chevron-right" color="muted" size={20} />
      </Touchable>
      <ListSheet
        title={title}
        subtitle={label}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        rows={sortedUnlocks}
        getRowKey={({ item, kind }) => `${kind}:${item.id}`}
        renderRow={({ item, kind }) => (
          <ItemListRow
            item={item}
            subtitle={joinDetails(
              t(`goals.kinds.${kind}`),
              kind === 'craft' &&
                item.recipe?.requiresBlueprint &&
                t('itemDetail.recipe.blueprint'),
            )}
          />
        )}
      />
    </>
  );
}
