import sortBy from 'lodash/sortBy';
import { type ReactNode, useState } from 'react';

import { RemovedRecordRow } from '@/components/RemovedRecordRow';
import { ScreenList } from '@/components/ScreenList';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listRemovedRecordIds } from '@/domain/goals/removedRecords';
import { useCatalog } from '@/hooks/useCatalog';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { toggleValue } from '@/utils/collections';

import { StationCard } from './StationCard';

type StationListProps = {
  /** This station is listed first. */
  linkedStationId: string | undefined;
  isFullyBuilt: boolean;
};

export function StationList({ linkedStationId, isFullyBuilt }: StationListProps): ReactNode {
  const { t } = useLocale();
  const { stations } = useCatalog();
  const removedIds = useKeepSelector(({ catalog, progress }) =>
    listRemovedRecordIds('hideout', catalog, progress),
  );
  const [expandedIds, setExpandedIds] = useState(linkedStationId ? [linkedStationId] : []);
  const sortedStations = sortBy(
    stations,
    ({ id }) => id !== linkedStationId,
    ({ levels }) => levels.length === 0,
  );

  return (
    <ScreenList
      data={sortedStations}
      keyExtractor={({ id }) => id}
      extraData={expandedIds}
      renderItem={({ item: station }) => (
        <StationCard
          key={station.id}
          station={station}
          isExpanded={expandedIds.includes(station.id)}
          onToggle={() => setExpandedIds(toggleValue(expandedIds, station.id))}
        />
      )}
      ListHeaderComponent={
        isFullyBuilt ? (
          <Card tint="primary" className="mb-2 py-1.5">
            <ListRow
              title={t('hideout.allBuilt.title')}
              subtitle={t('hideout.allBuilt.message')}
              leading={<IconTile icon="trophy" color="primary" size={52} />}
            />
          </Card>
        ) : null
      }
      ListFooterComponent={
        <>
          {removedIds.map((id) => (
            <RemovedRecordRow key={id} kind="station" id={id} className="mt-2" />
          ))}
        </>
      }
    />
  );
}
