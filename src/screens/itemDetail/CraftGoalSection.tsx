import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Section } from '@/components/ui/Section';
import { findGoal } from '@/domain/goals/trackedGoals';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { CraftGoalDialog } from './CraftGoalDialog';

type CraftGoalSectionProps = PropsWithChildren<{ item: Item; title: string }>;

/** A section whose header offers "Track craft" for `item`. */
export function CraftGoalSection({ item, title, children }: CraftGoalSectionProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [draftQuantity, setDraftQuantity] = useState<number>();
  const trackedQuantity = useProgressStore(
    (progress) => findGoal(progress, 'craft', item.id)?.quantity,
  );

  function closeDialog(): void {
    setIsDialogOpen(false);
    setDraftQuantity(undefined);
  }

  /** The dialog would cover the opened screen, so it closes; `draftQuantity` stays for the return. */
  function openItem(itemId: string): void {
    setIsDialogOpen(false);
    openScreen('ItemDetail', { itemId });
  }

  return (
    <Section
      title={title}
      detail={
        trackedQuantity
          ? t('itemDetail.craftGoal.tracked', { quantity: trackedQuantity })
          : t('itemDetail.craftGoal.track')
      }
      onPressDetail={() => setIsDialogOpen(true)}
    >
      {children}
      {isDialogOpen && (
        <CraftGoalDialog
          item={item}
          quantity={draftQuantity ?? trackedQuantity ?? item.recipe?.batchSize ?? 1}
          isTracked={trackedQuantity !== undefined}
          onQuantityChange={setDraftQuantity}
          onOpenItem={openItem}
          onClose={closeDialog}
        />
      )}
    </Section>
  );
}
