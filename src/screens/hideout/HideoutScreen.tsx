import type { ReactNode } from 'react';

import { DatasetGate } from '@/components/DatasetGate';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { HideoutTabs } from './HideoutTabs';

export function HideoutScreen({ route }: StackScreenProps<'Hideout'>): ReactNode {
  const { stationId, projectId } = route.params ?? {};
  const { t } = useLocale();
  const { stationsById, projectsById } = useCatalog();
  const lastStationName = useLastKnownName('station', stationId ?? '');
  const lastProjectName = useLastKnownName('project', projectId ?? '');

  function renderContent(): ReactNode {
    if (stationId && !stationsById.has(stationId))
      return <NotFoundState lastKnownName={lastStationName} />;
    if (projectId && !projectsById.has(projectId)) {
      return (
        <DatasetGate datasets={[DATASETS.projects]}>
          <NotFoundState lastKnownName={lastProjectName} />
        </DatasetGate>
      );
    }
    // A link can change the parameters of the mounted screen; the key then selects the new record.
    return (
      <HideoutTabs key={`${stationId}:${projectId}`} stationId={stationId} projectId={projectId} />
    );
  }

  return (
    <Screen
      title={t('hideout.title')}
      requiredDatasets={[DATASETS.stations, DATASETS.items]}
      optionalDatasets={[DATASETS.projects]}
    >
      {renderContent()}
    </Screen>
  );
}
