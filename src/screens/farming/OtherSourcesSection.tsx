import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { isProducible } from '@/domain/farming/farmingIndex';
import { listItemSources } from '@/domain/items/itemRelations';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { RelationRow } from '../itemDetail/RelationRow';

type OtherSourcesSectionProps = { item: Item };

export function OtherSourcesSection({ item }: OtherSourcesSectionProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  // Recycling can be repeated and a reward cannot, so the links come first.
  const relations = sortBy(listItemSources(item, catalog), ({ kind }) => kind !== 'link');
  return (
    <ExpandableListSection
      title={t('farming.otherSources')}
      rows={relations}
      renderRow={(relation, index) => <RelationRow key={index} relation={relation} />}
      pinnedRow={
        isProducible(item, catalog) && (
          <ListRow
            title={t('farming.craft')}
            leading={<IconTile {...GOAL_STYLES.craft} />}
            onPress={() => openScreen('ItemDetail', { itemId: item.id })}
          />
        )
      }
    />
  );
}
