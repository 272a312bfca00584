import type { ReactNode } from 'react';

import { ItemListRow } from '@/components/items/ItemListRow';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { Text } from '@/components/ui/Text';
import { rankWeaponsAgainstArmor } from '@/domain/bestiary/armorRanking';
import { useCatalog } from '@/hooks/useCatalog';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { Multiplier } from './Multiplier';

export function ArmorRankingSection(): ReactNode {
  const { t, translateTerm } = useLocale();
  const ranking = rankWeaponsAgainstArmor(useDataset(DATASETS.weapons), useCatalog().itemsById);
  return (
    <ExpandableListSection
      title={t('bestiary.armorRanking')}
      rows={ranking}
      previewRowCount={5}
      renderRow={({ item, armorMultiplier }) => (
        <ItemListRow
          key={item.id}
          item={item}
          subtitle={translateTerm('terms.categories', item.category)}
          trailing={<Multiplier value={armorMultiplier} />}
        />
      )}
    >
      <Text variant="secondary" className="px-1">
        {t('bestiary.armorRankingNote')}
      </Text>
    </ExpandableListSection>
  );
}
