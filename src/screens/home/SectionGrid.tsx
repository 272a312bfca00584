import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useLabelCounts } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

import { SectionTile } from './SectionTile';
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

function ItemsTile(): ReactNode {
  const { formatNumber } = useLocale();
  return <SectionTile sectionId="items" summary={formatNumber(useCatalog().items.length)} />;
}

function KeepTile(): ReactNode {
  const { t } = useLocale();
  const total = useLabelCounts().keep;
  return <SectionTile sectionId="keep" summary={t('home.keepSummary', { total })} />;
}

function QuestsTile(): ReactNode {
  return <SectionTile sectionId="quests" summary={useQuestsSummary()} />;
}

function TradersTile(): ReactNode {
  return <SectionTile sectionId="traders" summary={useTradersSummary()} />;
}

function MapsTile(): ReactNode {
  return <SectionTile sectionId="maps" summary={useMapsSummary()} />;
}

function BestiaryTile(): ReactNode {
  return <SectionTile sectionId="bestiary" summary={useBestiarySummary()} />;
}

function SkillsTile(): ReactNode {
  return <SectionTile sectionId="skills" summary={useSkillsSummary()} />;
}

function HideoutTile(): ReactNode {
  return <SectionTile sectionId="hideout" summary={useHideoutSummary()} />;
}

function GunsTile(): ReactNode {
  return <SectionTile sectionId="guns" summary={useGunsSummary()} />;
}

function ExpeditionsTile(): ReactNode {
  return <SectionTile sectionId="expeditions" summary={useExpeditionsSummary()} />;
}

function TrialsTile(): ReactNode {
  return <SectionTile sectionId="trials" summary={useTrialsSummary()} />;
}

function LeaderboardTile(): ReactNode {
  return <SectionTile sectionId="leaderboard" summary={useLeaderboardSummary()} />;
}

function NotesTile(): ReactNode {
  return <SectionTile sectionId="notes" summary={useNotesSummary()} />;
}

function FarmingTile(): ReactNode {
  return <SectionTile sectionId="farming" summary={useFarmingSummary()} />;
}

function SettingsTile(): ReactNode {
  return <SectionTile sectionId="settings" summary={useSettingsSummary()} />;
}

/** Each tile calls its own summary hook, so that a change in one section renders only that tile. */
export function SectionGrid(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      <ItemsTile />
      <KeepTile />
      <QuestsTile />
      <TradersTile />
      <MapsTile />
      <BestiaryTile />
      <SkillsTile />
      <HideoutTile />
      <GunsTile />
      <ExpeditionsTile />
      <TrialsTile />
      <LeaderboardTile />
      <NotesTile />
      <FarmingTile />
      <SettingsTile />
    </View>
  );
}
