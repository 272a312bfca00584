import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

import { CraftGoalSection } from './CraftGoalSection';
import { ProductionCard } from './ProductionCard';

type RecipeSectionProps = { item: Item };

export function RecipeSection({ item }: RecipeSectionProps): ReactNode {
  const { t } = useLocale();
  const { recipe } = item;
  if (!recipe) return null;
  return (
    <CraftGoalSection item={item} title={t('itemDetail.recipe.title')}>
      <ProductionCard
        cost={recipe.ingredients}
        stationIds={recipe.stationIds}
        stationLevel={recipe.stationLevel}
        details={joinDetails(
          t('itemDetail.recipe.batchSize', { quantity: recipe.batchSize }),
          recipe.isCraftableInRaid && t('itemDetail.recipe.inRaid'),
          recipe.requiresBlueprint && t('itemDetail.recipe.blueprint'),
        )}
      />
    </CraftGoalSection>
  );
}
