import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Boss } from '@/types/enemy';

import { EnemyHero } from './EnemyHero';
import { StrategySteps } from './StrategySteps';

type BossCardProps = { boss: Boss };

export function BossCard({ boss }: BossCardProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const openEnemy = (): void => openScreen('EnemyDetail', { enemyId: boss.id });
  return (
    <Card testID="boss-card" className="mb-1">
      <Touchable onPress={openEnemy}>
        <EnemyHero enemy={boss} />
      </Touchable>
      <StrategySteps strategy={boss.strategy} />
      <Button
        label={t('bestiary.strategy.openEnemy')}
        variant="secondary"
        size="small"
        onPress={openEnemy}
        className="mx-4 mb-4"
      />
    </Card>
  );
}
