import type { ReactNode } from 'react';

import { ShortfallRow } from '@/components/goals/ShortfallRow';
import { IngredientGrid } from '@/components/items/IngredientGrid';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { computeShortfalls } from '@/domain/goals/shortfall';
import type { QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Quest } from '@/types/quest';

type RequiredItemsSectionProps = { quest: Quest; status: QuestStatus };

export function RequiredItemsSection({
  quest: { requiredItems },
  status,
}: RequiredItemsSectionProps): ReactNode {
  const { t } = useLocale();
  const inventory = useProgressStore((progress) => progress.inventory);
  if (requiredItems.length === 0) return null;

  return (
    <Section title={t('quests.requiredItems')}>
      <ListGroup>
        {status === 'done' ? (
          <IngredientGrid ingredients={requiredItems} />
        ) : (
          computeShortfalls(requiredItems, inventory).map((shortfall) => (
            <ShortfallRow key={shortfall.itemId} shortfall={shortfall} />
          ))
        )}
      </ListGroup>
    </Section>
  );
}
