import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DatasetGate } from '@/components/DatasetGate';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { computeHideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useKeepContext } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { ProjectList } from './ProjectList';
import { ShortfallList } from './ShortfallList';
import { StationList } from './StationList';

type HideoutTab = 'stations' | 'shortfall' | 'projects';

type HideoutTabsProps = { stationId: string | undefined; projectId: string | undefined };

export function HideoutTabs({ stationId, projectId }: HideoutTabsProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const plan = computeHideoutPlan(useKeepContext());
  const [tab, setTab] = useState<HideoutTab>(projectId ? 'projects' : 'stations');
  const [linkedStationId, setLinkedStationId] = useState(stationId);

  function showStations(selectedStationId?: string): void {
    setLinkedStationId(selectedStationId);
    setTab('stations');
  }

  return (
    <>
      <View className="px-4 py-3">
        <SegmentedControl<HideoutTab>
          segments={[
            { value: 'stations', label: t('hideout.tabs.stations') },
            {
              value: 'shortfall',
              label: t('hideout.tabs.shortfall'),
              detail: plan.missingItemCount > 0 ? formatNumber(plan.missingItemCount) : undefined,
              detailColor: 'warning',
            },
            { value: 'projects', label: t('hideout.tabs.projects') },
          ]}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'stations' && (
        <StationList linkedStationId={linkedStationId} isFullyBuilt={plan.isFullyBuilt} />
      )}
      {tab === 'shortfall' && (
        <ShortfallList
          plan={plan}
          onShowStations={showStations}
          onShowProjects={() => setTab('projects')}
        />
      )}
      {tab === 'projects' && (
        <DatasetGate datasets={[DATASETS.projects]}>
          <ProjectList linkedProjectId={projectId} onShowStations={showStations} />
        </DatasetGate>
      )}
    </>
  );
}
