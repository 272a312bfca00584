import { countQuestsByStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';

import { useQuestContext } from './useQuestContext';

export function useQuestsSummary(): string {
  const { t } = useLocale();
  const context = useQuestContext();
  const { active, available, done } = countQuestsByStatus(context.graph.orderedQuests, context);

  if (active > 0) return t('quests.summary.active', { count: active });
  if (available > 0) return t('quests.summary.available', { count: available });
  return done > 0 ? t('quests.summary.allDone') : t('quests.summary.notLoaded');
}
