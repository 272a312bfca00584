import type { ReactNode } from 'react';

import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listItemSources } from '@/domain/items/itemRelations';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

import { RelationRow } from './RelationRow';

type SourcesSectionProps = { item: Item };

export function SourcesSection({ item }: SourcesSectionProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  return (
    <ExpandableListSection
      title={t('itemDetail.sources')}
      rows={listItemSources(item, catalog)}
      renderRow={(relation, index) => <RelationRow key={index} relation={relation} />}
      pinnedRow={
        <ListRow
          title={t('itemDetail.farmingGuide')}
          subtitle={joinDetails(
            ...item.lootZones.map((zone) => translateTerm('terms.lootZones', zone)),
          )}
          leading={<IconTile icon="map-marker-path" color="error" />}
          onPress={() => openScreen('FarmingGuide', { itemId: item.id })}
        />
      }
    />
  );
}
