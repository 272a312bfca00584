import maxBy from 'lodash/maxBy';
import type { ReactNode } from 'react';

import { Section } from '@/components/ui/Section';
import { findUpgradePaths } from '@/domain/items/upgradePaths';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { CraftGoalSection } from './CraftGoalSection';
import { TierPath } from './TierPath';
import { UpgradeCard } from './UpgradeCard';

type UpgradePathSectionProps = { item: Item };

/** The tiers that lead to `item` by the cheapest path, and the upgrades into and out of it. */
export function UpgradePathSection({ item }: UpgradePathSectionProps): ReactNode {
  const { t } = useLocale();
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
      <TierPath lowerTiers={lowerTiers} currentTier={item} />
      <UpgradeCard
        direction="from"
        tier={previousTier}
        cost={previousTier.upgrades.find(({ toItemId }) => toItemId === item.id)?.cost}
      />
      {nextUpgrades}
    </CraftGoalSection>
  );
}
