import maxBy from 'lodash/maxBy';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { IngredientGrid } from '@/components/items/IngredientGrid';
import { Card } from '@/components/ui/Card';
import { ChipButton } from '@/components/ui/ChipButton';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findUpgradePaths } from '@/domain/items/upgradePaths';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Ingredient, Item } from '@/types/item';

import { CraftGoalSection } from './CraftGoalSection';

type UpgradeCardProps = {
  direction: 'from' | 'to';
  tier: Item | undefined;
  cost: Ingredient[] | undefined;
};

function UpgradeCard({ direction, tier, cost = [] }: UpgradeCardProps): ReactNode {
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

type UpgradePathSectionProps = { item: Item };

/** The tiers that lead to `item` by the cheapest path, and the upgrades into and out of it. */
export function UpgradePathSection({ item }: UpgradePathSectionProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  const tiers = maxBy(findUpgradePaths(item, catalog), (path) => path.tiers.length)?.tiers ?? [];
  const lowerTiers = tiers.slice(0, -1);
  const previousTier = lowerTiers.at(-1);
  const nextUpgrades = item.upgrades.map(({ toItemId, cost }) => (
    <UpgradeCard key={toItemId} direction="to" tier={catalog.itemsById.get(toItemId)} cost={cost} />
  ));

  if (!previousTier) {
    return (
      nextUpgrades.length > 0 && (
        <Section title={t('itemDetail.upgrades.title')}>{nextUpgrades}</Section>
      )
    );
  }
  return (
    <CraftGoalSection item={item} title={t('itemDetail.upgrades.title')}>
      <View className="-mt-1 flex-row flex-wrap items-center gap-x-0.5">
        {lowerTiers.map(({ id, name }) => (
          <Fragment key={id}>
            <ChipButton
              role="link"
              label={localizeText(name)}
              onPress={() => openScreen('ItemDetail', { itemId: id })}
            />
            <Icon name="chevron-right" color="muted" size={16} />
          </Fragment>
        ))}
        <Text variant="label" color="primary" className="p-1">
          {localizeText(item.name)}
        </Text>
      </View>
      <UpgradeCard
        direction="from"
        tier={previousTier}
        cost={previousTier.upgrades.find(({ toItemId }) => toItemId === item.id)?.cost}
      />
      {nextUpgrades}
    </CraftGoalSection>
  );
}
