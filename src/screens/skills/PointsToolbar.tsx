import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SaveBuildButton } from '@/components/builds/SaveBuildButton';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { countSpentPoints, getPointCap } from '@/domain/skills/skillRules';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { skillBuildStore } from '@/stores/skillBuildStore';
import type { SkillBuild, SkillTree } from '@/types/skill';

import { BonusPointsDialog } from './BonusPointsDialog';

type PointsToolbarProps = {
  tree: SkillTree;
  build: SkillBuild;
  onChangeBonusPoints(bonusPoints: number): void;
};

export function PointsToolbar({ tree, build, onChangeBonusPoints }: PointsToolbarProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const isNarrow = useIsNarrow();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const spentPoints = countSpentPoints(build.ranks);
  const pointCap = getPointCap(tree, build);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 gap-1 pb-1 pr-1">
        <Text
          testID="skill-points"
          variant="title"
          isNumeric
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {formatNumber(spentPoints)}{' '}
          <Text variant="secondary" maxFontSizeMultiplier={1.15}>
            {isNarrow ? `/ ${formatNumber(pointCap)}` : t('skills.pointCap', { count: pointCap })}
          </Text>
        </Text>
        <ProgressBar value={spentPoints} total={pointCap} />
      </View>
      <Button
        label={`+${formatNumber(build.bonusPoints)}`}
        accessibilityLabel={t('skills.bonus.buttonLabel', { points: build.bonusPoints })}
        icon="star-four-points"
        variant="secondary"
        size="small"
        onPress={() => setIsDialogOpen(true)}
      />
      <SaveBuildButton buildStore={skillBuildStore} size="small" />
      {isDialogOpen && (
        <BonusPointsDialog
          tree={tree}
          build={build}
          onChange={onChangeBonusPoints}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}
