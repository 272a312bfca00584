import { useBuildDraft } from '@/components/builds/useBuildLibrary';
import { computeLegalBuild } from '@/domain/skills/skillAllocation';
import { countSpentPoints, getPointCap } from '@/domain/skills/skillRules';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import { skillBuildStore } from '@/stores/skillBuildStore';

/** Returns the points spent in the draft, out of the cap. */
export function useSkillsSummary(): string {
  const { t } = useLocale();
  const [tree] = useDataset(DATASETS.skillTrees);
  const draft = useBuildDraft(skillBuildStore);
  if (!tree || countSpentPoints(draft.ranks) === 0) return t('skills.emptySummary');

  const build = computeLegalBuild(tree, draft);
  return t('common.progress', {
    current: countSpentPoints(build.ranks),
    total: getPointCap(tree, build),
  });
}
