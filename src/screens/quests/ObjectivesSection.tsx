import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import {
  countRequiredObjectives,
  groupObjectives,
  type ObjectiveGroup,
} from '@/domain/quests/objectiveProgress';
import type { QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Quest, QuestObjective } from '@/types/quest';

import { ObjectiveRow } from './ObjectiveRow';

function ChoiceLabel({ label }: { label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Text variant="caption" color="info" className="shrink">
        {label}
      </Text>
      <View className="h-px flex-1 bg-info/15" />
    </View>
  );
}

type ObjectivesSectionProps = { quest: Quest; status: QuestStatus };

export function ObjectivesSection({ quest, status }: ObjectivesSectionProps): ReactNode {
  const { t } = useLocale();
  const questProgress = useProgressStore((progress) => progress.quests[quest.id]);
  if (quest.objectives.length === 0) return null;

  const { current, total } = countRequiredObjectives(quest, questProgress);
  const isEditable = status === 'available' || status === 'active';

  function renderObjective(objective: QuestObjective): ReactNode {
    return (
      <ObjectiveRow
        key={objective.id}
        questId={quest.id}
        objective={objective}
        isEditable={isEditable}
      />
    );
  }

  function renderGroup({ id, requiredCount, options }: ObjectiveGroup): ReactNode {
    if (options.length === requiredCount) return options.flat().map(renderObjective);
    const title = t('quests.objectives.choice', { total: requiredCount });
    return (
      <View key={id} className="bg-info/5 pt-3">
        {options.map((option, index) => (
          <Fragment key={index}>
            <ChoiceLabel label={index === 0 ? title : t('quests.objectives.or')} />
            {option.map(renderObjective)}
          </Fragment>
        ))}
      </View>
    );
  }

  return (
    <Section
      title={t('quests.objectives.title')}
      detail={isEditable && total > 0 ? t('common.progress', { current, total }) : undefined}
    >
      <ListGroup>{groupObjectives(quest.objectives).map(renderGroup)}</ListGroup>
    </Section>
  );
}
