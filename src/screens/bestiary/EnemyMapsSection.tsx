import type { ReactNode } from 'react';

import { MapLinks } from '@/components/MapLinks';
import { MissingMapsNotice } from '@/components/MissingMapsNotice';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointPrefetch } from '@/hooks/useMapPointPrefetch';
import { useSourcePoints } from '@/hooks/useSourcePoints';
import { DATASETS } from '@/services/sync/datasets';

type EnemyMapsSectionProps = { enemyId: string };

/** Links to the maps whose loaded points include a spawn of `enemyId`. */
export function EnemyMapsSection({ enemyId }: EnemyMapsSectionProps): ReactNode {
  const { t } = useLocale();
  const maps = useDataset(DATASETS.maps);
  const sourcePointsByMapId = useSourcePoints();
  useMapPointPrefetch();
  const mapIds = maps
    .map(({ id }) => id)
    .filter((mapId) => sourcePointsByMapId.get(mapId)?.pointsByEnemyId.has(enemyId));

  if (mapIds.length > 0) {
    return (
      <>
        <MapLinks mapIds={mapIds} focus={{ enemyId }} />
        <MissingMapsNotice />
      </>
    );
  }
  return (
    <Section title={t('common.showOnMap')}>
      {sourcePointsByMapId.size < maps.length ? (
        <MissingMapsNotice />
      ) : (
        <NoticeCard icon="map-marker-off-outline" message={t('bestiary.noSpawns')} />
      )}
    </Section>
  );
}
