import type { ReactNode } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { useDataset } from '@/hooks/useDataset';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { MapView } from './MapView';

export function MapViewScreen({ route: { params } }: StackScreenProps<'MapView'>): ReactNode {
  const map = useDataset(DATASETS.maps).find(({ id }) => id === params.mapId);
  const lastKnownName = useLastKnownName('map', params.mapId);
  // A link can replace the parameters of the open screen; the key then resets the view.
  if (map) return <MapView key={JSON.stringify(params)} map={map} params={params} />;
  return (
    <Screen requiredDatasets={[DATASETS.maps]}>
      <NotFoundState lastKnownName={lastKnownName} />
    </Screen>
  );
}
