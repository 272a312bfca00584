import { computeHideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useKeepContext } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

export function useHideoutSummary(): string {
  const { t } = useLocale();
  const { levelCount, builtLevelCount, missingItemCount, isFullyBuilt } =
    computeHideoutPlan(useKeepContext());

  if (levelCount === 0) return t('hideout.summary.notLoaded');
  if (isFullyBuilt) return t('hideout.allBuilt.title');
  if (missingItemCount > 0) return t('hideout.summary.missing', { count: missingItemCount });
  return t('hideout.summary.built', { current: builtLevelCount, total: levelCount });
}
