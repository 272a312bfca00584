import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { IngredientGrid } from '@/components/items/IngredientGrid';
import { MentionLinks } from '@/components/MentionLinks';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { completePhase } from '@/domain/hideout/projectActions';
import { isCostCovered } from '@/domain/hideout/stationPlan';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { ProjectPhase } from '@/types/hideout';
import { playSuccessHaptic } from '@/utils/haptics';

import { CostList } from './CostList';

type PhaseDetailsProps = {
  projectId: string;
  phase: ProjectPhase;
  goalName: string;
  isDone: boolean;
};

/** What a phase asks for and what it grants. */
export function PhaseDetails({ projectId, phase, goalName, isDone }: PhaseDetailsProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { showUndo } = useToast();
  const { description, cost, tasks, rewards } = phase;
  const isCovered = useProgressStore((progress) => isCostCovered(cost, progress));
  const mentions = useProseMentions(
    [description?.en, ...tasks.map(({ text }) => text.en)],
    cost.map(({ itemId }) => itemId),
  );
  // A task without its own text repeats the description.
  const isDescriptionRepeated = tasks.some(({ text }) => text.en === description?.en);

  function handleComplete(): void {
    Keyboard.dismiss();
    playSuccessHaptic();
    const undoChange = updateProgress((progress) => completePhase(progress, projectId, phase));
    showUndo(t('goals.finishedToast', { name: goalName }), undoChange);
  }

  return (
    <View className="pb-2">
      {description && !isDescriptionRepeated && (
        <Text variant="secondary" className="px-4 pb-1">
          {localizeText(description)}
        </Text>
      )}
      <CostList cost={cost} isEditable={!isDone} />
      {tasks.map(({ text, requiredValue }, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-2">
          <IconTile
            icon={requiredValue === undefined ? 'flag-variant' : 'package-variant-closed'}
            color="info"
          />
          <View className="flex-1">
            <Text variant="label">{localizeText(text)}</Text>
            {requiredValue !== undefined && (
              <Text variant="secondary">
                {t('hideout.projects.taskValue', { value: requiredValue })}
              </Text>
            )}
          </View>
        </View>
      ))}
      <MentionLinks mentions={mentions} className="px-4" />
      {!isDone && cost.length > 0 && isCovered && (
        <Button
          size="small"
          icon="check"
          label={t('hideout.projects.handIn')}
          onPress={handleComplete}
          className="mx-4 my-2"
        />
      )}
      {rewards.length > 0 && (
        <View className="px-1">
          <Text variant="section" className="px-3 pt-2">
            {t('hideout.projects.rewards')}
          </Text>
          <IngredientGrid ingredients={rewards} />
        </View>
      )}
    </View>
  );
}
