import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { StepperField } from '@/components/ui/StepperField';
import { Text } from '@/components/ui/Text';
import { countSpentBonusPoints } from '@/domain/skills/skillAllocation';
import { useLocale } from '@/hooks/useLocale';
import type { SkillBuild, SkillTree } from '@/types/skill';

type BonusPointsDialogProps = {
  tree: SkillTree;
  build: SkillBuild;
  onChange(bonusPoints: number): void;
  onClose(): void;
};

export function BonusPointsDialog({
  tree,
  build,
  onChange,
  onClose,
}: BonusPointsDialogProps): ReactNode {
  const { t } = useLocale();
  const spentBonusPoints = countSpentBonusPoints(tree, build);
  return (
    <Dialog
      isOpen
      title={t('skills.bonus.title')}
      message={t('skills.bonus.message', { max: tree.maxBonusPoints, base: tree.basePointCap })}
      onClose={onClose}
    >
      <StepperField
        label={t('skills.bonus.label')}
        value={build.bonusPoints}
        min={spentBonusPoints}
        max={tree.maxBonusPoints}
        onChange={onChange}
      />
      {spentBonusPoints > 0 && (
        <Text variant="secondary">{t('skills.bonus.spent', { count: spentBonusPoints })}</Text>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
