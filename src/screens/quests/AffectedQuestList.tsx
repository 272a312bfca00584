import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { TraderPortrait } from '@/components/TraderPortrait';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

type AffectedQuestListProps = { quests: readonly Quest[] };

/** The quests that a confirmation will change. It scrolls, so that the dialog's buttons stay in view. */
export function AffectedQuestList({ quests }: AffectedQuestListProps): ReactNode {
  const { localizeText } = useLocale();
  if (quests.length === 0) return null;

  return (
    <ScrollView
      testID="affected-quests"
      nestedScrollEnabled
      tabIndex={0}
      className="max-h-[30vh] grow-0 rounded-control bg-foreground/5"
      contentContainerClassName="gap-2 p-3"
    >
      {quests.map(({ id, name, trader }) => (
        <View key={id} className="flex-row items-center gap-2.5">
          <TraderPortrait trader={trader} size={28} />
          <Text variant="label" className="flex-1">
            {localizeText(name)}
          </Text>
        </View>
      ))}
    </ScrollView>
  );
}
