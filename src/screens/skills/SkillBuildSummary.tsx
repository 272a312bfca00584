import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { validateStoredBuild } from '@/domain/skills/invalidSkills';
import { countBranchPoints, countSpentPoints } from '@/domain/skills/skillRules';
import { useLocale } from '@/hooks/useLocale';
import type { SkillBuild, SkillTree } from '@/types/skill';
import { joinDetails } from '@/utils/joinDetails';

type SkillBuildSummaryProps = { tree: SkillTree; storedBuild: SkillBuild };

export function SkillBuildSummary({ tree, storedBuild }: SkillBuildSummaryProps): ReactNode {
  const { t } = useLocale();
  const { build, invalidSkills } = validateStoredBuild(tree, storedBuild);
  const branchPoints = tree.branches.map(({ id }) => countBranchPoints(tree, build.ranks, id));
  return (
    <>
      <Text variant="secondary">
        {joinDetails(
          t('skills.points', { count: countSpentPoints(build.ranks) }),
          branchPoints.join('/'),
        )}
      </Text>
      {invalidSkills.length > 0 && (
        <Text variant="caption" color="error">
          {t('skills.patch.summary', { count: invalidSkills.length })}
        </Text>
      )}
    </>
  );
}
