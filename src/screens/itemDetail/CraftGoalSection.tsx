import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { Section } from '@/components/ui/Section';
import { findGoal } from '@/domain/goals/trackedGoals';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { CraftGoalDialog } from './CraftGoalDialog';

type CraftGoalSectionProps = PropsWithChildren<{ item: Item; title: string }>;

/** A section whose header offers "Track craft" for `item`. */
export function CraftGoalSection({ item, title, children }: CraftGoalSectionProps): ReactNode {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const quantity = useProgressStore((progress) => findGoal(progress, 'craft', item.id)?.quantity);
  return (
    <Section
      title={title}
      detail={
        quantity ? t('itemDetail.craftGoal.tracked', { quantity }) : t('itemDetail.craftGoal.track')
      }
      onPressDetail={() => setIsDialogOpen(true)}
    >
      {children}
      {isDialogOpen && (
        <CraftGoalDialog
          item={item}
          trackedQuantity={quantity}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
