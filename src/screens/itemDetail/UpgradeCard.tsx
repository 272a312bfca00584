import type { ReactNode } from 'react';

import { IngredientGrid } from '@/components/items/IngredientGrid';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Ingredient, Item } from '@/types/item';

type UpgradeCardProps = {
  direction: 'from' | 'to';
  tier: Item | undefined;
  cost: Ingredient[] | undefined;
};

export function UpgradeCard({ direction, tier, cost = [] }: UpgradeCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  if (!tier) return null;
  return (
    <Card>
      <Touchable
        role="link"
        onPress={() => openScreen('ItemDetail', { itemId: tier.id })}
        className="mx-4 min-h-11 flex-row items-center gap-2 border-b border-foreground/5 py-2"
      >
        <Text variant="label" className="flex-1">
          {t(`itemDetail.upgrades.${direction}`, { name: localizeText(tier.name) })}
        </Text>
        <Icon name="chevron-right" color="muted" size={20} />
      </Touchable>
      <IngredientGrid ingredients={cost} />
    </Card>
  );
}
