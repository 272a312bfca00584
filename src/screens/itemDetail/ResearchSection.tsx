import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { findGoal, setGoalTracked } from '@/domain/goals/trackedGoals';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { ProductionCard } from './ProductionCard';

type ResearchSectionProps = { item: Item };

export function ResearchSection({ item: { id, research } }: ResearchSectionProps): ReactNode {
  const { t } = useLocale();
  const isTracked = useProgressStore(
    (progress) => findGoal(progress, 'research', id) !== undefined,
  );
  if (!research) return null;
  return (
    <Section
      title={t('itemDetail.research.title')}
      detail={isTracked ? t('itemDetail.craftGoal.untrack') : t('itemDetail.research.track')}
      onPressDetail={() =>
        updateProgress((progress) =>
          setGoalTracked(progress, { kind: 'research', refId: id }, !isTracked),
        )
      }
    >
      <ProductionCard
        cost={research.cost}
        stationIds={[research.stationId]}
        stationLevel={research.stationLevel}
        details={t('itemDetail.research.points', { count: research.points })}
      />
    </Section>
  );
}
