import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { MapCard } from './MapCard';

export function MapsScreen(): ReactNode {
  const { t } = useLocale();
  const maps = useDataset(DATASETS.maps);
  return (
    <Screen title={t('maps.title')} requiredDatasets={[DATASETS.maps]}>
      <ScreenScrollView>
        {maps.map((map) => (
          <MapCard key={map.id} map={map} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
