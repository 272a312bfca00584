import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listItemSources } from '@/domain/items/itemRelations';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

import { RelationSection } from './RelationSection';

type SourcesSectionProps = { item: Item };

export function SourcesSection({ item }: SourcesSectionProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const catalog = useCatalog();
  return (
    <RelationSection
      title={t('itemDetail.sources')}
      relations={listItemSources(item, catalog)}
      firstRow={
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
