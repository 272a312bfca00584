import union from 'lodash/union';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getObjectiveCount } from '@/domain/quests/objectiveProgress';
import { setObjectiveCount } from '@/domain/quests/questActions';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { QuestObjective } from '@/types/quest';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/joinDetails';

/** Text up to this length fits beside a stepper on a narrow phone. */
const MAX_SHORT_TEXT_LENGTH = 32;

type ObjectiveRowProps = { questId: string; objective: QuestObjective; isEditable: boolean };

export function ObjectiveRow({ questId, objective, isEditable }: ObjectiveRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const { itemsById } = useCatalog();
  const count = useProgressStore((progress) =>
    getObjectiveCount(objective, progress.quests[questId]?.objectiveCounts),
  );
  const { target, isOptional, itemIds } = objective;
  const text = localizeText(objective.text);
  const mentionedItemIds = useProseMentions([objective.text.en])
    .filter(({ kind }) => kind === 'item')
    .map(({ id }) => id);
  const items = union(itemIds, mentionedItemIds).flatMap((itemId) => itemsById.get(itemId) ?? []);
  const isFinished = count === target;
  const details = joinDetails(
    isOptional && t('quests.objectives.optional'),
    target > 1 && t('common.progress', { current: count, total: target }),
  );

  function saveCount(nextCount: number): void {
    updateProgress((progress) => setObjectiveCount(progress, questId, objective, nextCount));
  }

  function toggleFinished(): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    saveCount(isFinished ? 0 : target);
  }

  return (
    // The controls wrap below the text when it would otherwise be narrower than its minimum.
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 px-4 py-1">
      <Touchable
        role="checkbox"
        aria-label={joinDetails(text, details)}
        aria-checked={isFinished}
        disabled={!isEditable}
        onPress={toggleFinished}
        className={`min-h-11 flex-1 flex-row items-center gap-3 py-1.5 ${text.length > MAX_SHORT_TEXT_LENGTH ? 'min-w-[164px]' : 'min-w-[140px]'}`}
      >
        <View className={isEditable ? '' : 'opacity-50'}>
          <Icon
            name={isFinished ? 'check-circle' : 'circle-outline'}
            color={isFinished ? 'primary' : 'muted'}
            size={26}
          />
        </View>
        <View className="flex-1">
          <FittedText variant="label" color={isFinished ? 'muted' : 'foreground'}>
            {text}
          </FittedText>
          {details !== '' && <Text variant="secondary">{details}</Text>}
        </View>
      </Touchable>
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-x-2">
        {items.map((item) => (
          <Touchable
            key={item.id}
            role="link"
            aria-label={localizeText(item.name)}
            onPress={() => openScreen('ItemDetail', { itemId: item.id })}
            className="h-11 w-11 items-end justify-center"
          >
            <ItemIcon item={item} size={36} />
          </Touchable>
        ))}
        {isEditable && target > 1 && (
          <Stepper
            name={t('quests.objectives.counter', { objective: text })}
            value={count}
            max={target}
            onChange={saveCount}
          />
        )}
      </View>
    </View>
  );
}
