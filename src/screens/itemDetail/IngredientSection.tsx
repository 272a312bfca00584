import type { ReactNode } from 'react';

import { IngredientGrid } from '@/components/items/IngredientGrid';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { computeIngredientValue } from '@/domain/items/ingredients';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import type { Ingredient } from '@/types/item';

type IngredientSectionProps = { title: string; ingredients: Ingredient[] };

export function IngredientSection({ title, ingredients }: IngredientSectionProps): ReactNode {
  const { t } = useLocale();
  const value = computeIngredientValue(ingredients, useCatalog().itemsById);
  if (ingredients.length === 0) return null;
  return (
    <Section title={title} detail={value > 0 ? t('itemDetail.totalValue', { value }) : undefined}>
      <Card>
        <IngredientGrid ingredients={ingredients} />
      </Card>
    </Section>
  );
}
