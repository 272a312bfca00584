import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { resetQuest } from '@/domain/quests/questActions';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress } from '@/stores/progressStore';
import type { Quest } from '@/types/quest';

type ResetQuestButtonProps = { quest: Quest };

export function ResetQuestButton({ quest }: ResetQuestButtonProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { showUndo } = useToast();

  function handleReset(): void {
    Keyboard.dismiss();
    const undoChange = updateProgress((progress) => resetQuest(progress, quest.id));
    showUndo(t('quests.resetToast', { name: localizeText(quest.name) }), undoChange);
  }

  return (
    <Button
      label={t('quests.reset')}
      icon="restore"
      variant="secondary"
      size="small"
      onPress={handleReset}
      className="self-center"
    />
  );
}
