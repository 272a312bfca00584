import { useCatalog } from '@/hooks/useCatalog';
import { useLabelCounts } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

import type { SectionId } from './sections';
import { useBestiarySummary } from '../bestiary/useBestiarySummary';
import { useExpeditionsSummary } from '../expeditions/useExpeditionsSummary';
import { useFarmingSummary } from '../farming/useFarmingSummary';
import { useGunsSummary } from '../guns/useGunsSummary';
import { useHideoutSummary } from '../hideout/useHideoutSummary';
import { useLeaderboardSummary } from '../leaderboard/useLeaderboardSummary';
import { useMapsSummary } from '../maps/useMapsSummary';
import { useNotesSummary } from '../notes/useNotesSummary';
import { useQuestsSummary } from '../quests/useQuestsSummary';
import { useSettingsSummary } from '../settings/useSettingsSummary';
import { useSkillsSummary } from '../skills/useSkillsSummary';
import { useTradersSummary } from '../traders/useTradersSummary';
import { useTrialsSummary } from '../trials/useTrialsSummary';

/** Returns the live figure on each section's tile. */
export function useSectionSummaries(): Record<SectionId, string> {
  const { t, formatNumber } = useLocale();
  return {
    items: formatNumber(useCatalog().items.length),
    keep: t('home.keepSummary', { total: useLabelCounts().keep }),
    quests: useQuestsSummary(),
    traders: useTradersSummary(),
    maps: useMapsSummary(),
    bestiary: useBestiarySummary(),
    skills: useSkillsSummary(),
    hideout: useHideoutSummary(),
    guns: useGunsSummary(),
    expeditions: useExpeditionsSummary(),
    trials: useTrialsSummary(),
    leaderboard: useLeaderboardSummary(),
    notes: useNotesSummary(),
    farming: useFarmingSummary(),
    settings: useSettingsSummary(),
  };
}
