import { type ReactNode, useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { getInventoryQuantity } from '@/domain/progress';
import {
  completePrerequisiteQuests,
  completeQuest,
  reopenQuest,
  startQuest,
} from '@/domain/quests/questActions';
import {
  listUnfinishedAncestors,
  listUnlockedDescendants,
  type QuestStatus,
} from '@/domain/quests/questStatus';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { Quest } from '@/types/quest';
import { playSelectionHaptic, playSuccessHaptic } from '@/utils/haptics';

import { AffectedQuestList } from './AffectedQuestList';
import { useQuestContext } from './useQuestContext';

type QuestActionsProps = { quest: Quest; status: QuestStatus };

/** The buttons of the action bar, with their confirmations. Every action can be undone. */
export function QuestActions({ quest, status }: QuestActionsProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { showUndo } = useToast();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const context = useQuestContext();
  const [openDialog, setOpenDialog] = useState<'prerequisites' | 'reopen'>();
  const hasRequiredItem = useProgressStore((progress) =>
    quest.requiredItems.some(({ itemId }) => getInventoryQuantity(progress, itemId) > 0),
  );
  const name = localizeText(quest.name);
  const ancestors = listUnfinishedAncestors(quest.id, context);
  const descendants = listUnlockedDescendants(quest.id, context);

  function handleStart(): void {
    playSelectionHaptic();
    const undoChange = updateProgress((progress) => startQuest(progress, quest.id));
    showUndo(t('quests.startedToast', { name }), undoChange);
  }

  function handleComplete(): void {
    playSuccessHaptic();
    const undoChange = updateProgress((progress) => completeQuest(progress, quest));
    const messageKey = hasRequiredItem ? 'quests.completedWithItemsToast' : 'quests.completedToast';
    showUndo(t(messageKey, { name }), undoChange);
  }

  function handleCompletePrerequisites(): void {
    setOpenDialog(undefined);
    playSuccessHaptic();
    const undoChange = updateProgress((progress) =>
      completePrerequisiteQuests(progress, quest.id, context.graph),
    );
    showUndo(t('quests.completePrerequisites.toast', { count: ancestors.length }), undoChange);
  }

  function handleReopen(): void {
    setOpenDialog(undefined);
    const undoChange = updateProgress((progress) => reopenQuest(progress, quest.id, context.graph));
    showUndo(t('quests.reopen.toast', { name }), undoChange);
  }

  function openQuest(questId: string): void {
    setOpenDialog(undefined);
    openScreen('QuestDetail', { questId });
  }

  const completeButton: ButtonProps = {
    label: t('quests.complete'),
    icon: 'check',
    onPress: handleComplete,
  };
  const buttonsByStatus: Record<QuestStatus, ButtonProps[]> = {
    locked: [
      {
        label: t('quests.completePrerequisites.action'),
        icon: 'fast-forward',
        onPress: () => setOpenDialog('prerequisites'),
      },
    ],
    available: [
      { ...completeButton, variant: 'secondary' },
      { label: t('quests.start'), icon: 'play', onPress: handleStart },
    ],
    active: [completeButton],
    done: [
      {
        label: t('quests.reopen.action'),
        icon: 'restore',
        variant: 'secondary',
        onPress: () => setOpenDialog('reopen'),
      },
    ],
  };

  // A dialog is mounted only while open; otherwise its counts would drop to 0 as it fades out.
  return (
    <>
      {buttonsByStatus[status].map((button) => (
        <Button key={button.label} className={isNarrow ? 'shrink grow' : 'flex-1'} {...button} />
      ))}
      {openDialog === 'prerequisites' && (
        <ConfirmDialog
          isOpen
          title={t('quests.completePrerequisites.title', { name })}
          message={t('quests.completePrerequisites.message', { count: ancestors.length })}
          confirmLabel={t('quests.completePrerequisites.confirm', { count: ancestors.length })}
          onConfirm={handleCompletePrerequisites}
          onClose={() => setOpenDialog(undefined)}
        >
          <AffectedQuestList quests={ancestors} onOpenQuest={openQuest} />
        </ConfirmDialog>
      )}
      {openDialog === 'reopen' && (
        <ConfirmDialog
          isOpen
          isDestructive={descendants.length > 0}
          title={t('quests.reopen.title', { name })}
          message={
            descendants.length > 0
              ? t('quests.reopen.message', { count: descendants.length })
              : t('quests.reopen.messageWithoutLocks')
          }
          confirmLabel={t('quests.reopen.confirm')}
          onConfirm={handleReopen}
          onClose={() => setOpenDialog(undefined)}
        >
          <AffectedQuestList quests={descendants} onOpenQuest={openQuest} />
        </ConfirmDialog>
      )}
    </>
  );
}
