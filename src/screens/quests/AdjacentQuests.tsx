import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

import { QuestChainRow } from './QuestChainRow';

/** The connector from the node of a parallel quest, which bends towards the current quest. */
const ELBOW_CLASSES = {
  prerequisites: 'bottom-0 top-1/2 -mt-px rounded-tl-[10px] border-t-2',
  dependents: 'bottom-1/2 top-0 -mb-px rounded-bl-[10px] border-b-2',
};

/** A vertical line over the height of its parent, aligned with the node of the current quest. */
function VerticalConnector(): ReactNode {
  return <View className="absolute inset-y-0 left-[27px] w-0.5 bg-selected" />;
}

type AdjacentQuestsProps = { relation: 'prerequisites' | 'dependents'; quests: readonly Quest[] };

/** The quests directly above or below the current one. Several are drawn as parallel branches. */
export function AdjacentQuests({ relation, quests }: AdjacentQuestsProps): ReactNode {
  const { t } = useLocale();
  const isAbove = relation === 'prerequisites';

  if (quests.length <= 1) {
    return quests.map((quest) => (
      <QuestChainRow
        key={quest.id}
        quest={quest}
        isConnectedAbove={!isAbove}
        isConnectedBelow={isAbove}
      />
    ));
  }

  const outermostQuest = isAbove ? quests[0] : quests.at(-1);
  return (
    <View testID={`parallel-${relation}`}>
      <View className="pb-0.5 pl-[52px] pr-4 pt-2">
        {!isAbove && <VerticalConnector />}
        <Text variant="caption" color="info">
          {t(`quests.chain.${relation}`)}
        </Text>
      </View>
      {quests.map((quest) => (
        <View key={quest.id} className="pl-[33px]">
          {quest !== outermostQuest && <VerticalConnector />}
          <View
            className={`absolute left-[27px] w-5 border-l-2 border-selected ${ELBOW_CLASSES[relation]}`}
          />
          <QuestChainRow quest={quest} />
        </View>
      ))}
    </View>
  );
}
