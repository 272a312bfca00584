import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

import { QuestTraderPortrait } from './QuestTraderPortrait';

type AffectedQuestListProps = { quests: readonly Quest[]; onOpenQuest(questId: string): void };

/** The quests that a confirmation will change. It scrolls, so that the dialog's buttons stay in view. */
export function AffectedQuestList({ quests, onOpenQuest }: AffectedQuestListProps): ReactNode {
  const { localizeText } = useLocale();
  const isNarrow = useIsNarrow();
  if (quests.length === 0) return null;

  return (
    <ScrollView
      testID="affected-quests"
      nestedScrollEnabled
      className={`grow-0 rounded-control bg-foreground/5 ${isNarrow ? 'max-h-[21vh]' : 'max-h-[30vh]'}`}
      contentContainerClassName="py-1"
    >
      {quests.map(({ id, name, trader }) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => onOpenQuest(id)}
          className="min-h-11 flex-row items-center gap-2.5 py-1 pl-3 pr-2"
        >
          <QuestTraderPortrait trader={trader} size={28} />
          <FittedText variant="label" className="flex-1">
            {localizeText(name)}
          </FittedText>
          <Icon name="chevron-right" color="muted" size={20} />
        </Touchable>
      ))}
    </ScrollView>
  );
}
