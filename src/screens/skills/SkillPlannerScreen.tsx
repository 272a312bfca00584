import type { ReactNode } from 'react';

import { SavedBuildsButton } from '@/components/builds/SavedBuildsButton';
import { useActiveBuildName } from '@/components/builds/useBuildLibrary';
import { DatasetGate } from '@/components/DatasetGate';
import { Screen } from '@/components/Screen';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import { skillBuildStore } from '@/stores/skillBuildStore';

import { SkillBuildChart } from './SkillBuildChart';
import { SkillBuildSummary } from './SkillBuildSummary';
import { SkillPlanner } from './SkillPlanner';
import { SkillPlannerSkeleton } from './SkillPlannerSkeleton';

const REQUIRED_DATASETS = [DATASETS.skillTrees];

export function SkillPlannerScreen(): ReactNode {
  const { t } = useLocale();
  const [tree] = useDataset(DATASETS.skillTrees);
  const buildName = useActiveBuildName(skillBuildStore);
  return (
    <Screen
      title={buildName ?? t('skills.title')}
      headerRight={
        tree && (
          <SavedBuildsButton
            buildStore={skillBuildStore}
            renderIcon={(build) => <SkillBuildChart tree={tree} storedBuild={build} />}
            renderSummary={(build) => <SkillBuildSummary tree={tree} storedBuild={build} />}
          />
        )
      }
    >
      {/* Not `requiredDatasets`: the tree ships with the app, so the sync banner does not apply. */}
      <DatasetGate datasets={REQUIRED_DATASETS} skeleton={<SkillPlannerSkeleton />}>
        {tree && <SkillPlanner tree={tree} />}
      </DatasetGate>
    </Screen>
  );
}
