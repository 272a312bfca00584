import { type ReactElement, type ReactNode, useState } from 'react';

import { MissingMapsNotice } from '@/components/MissingMapsNotice';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import { canHaveMapPoints, type FarmingIndex } from '@/domain/farming/farmingIndex';
import {
  listActiveQuests,
  type NeededItem,
  type RaidOption,
  rankRaidOptions,
} from '@/domain/farming/nextRaid';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { BestRaidOption } from './BestRaidOption';
import { formatRaidReasons } from './farmingText';
import { RaidOptionSheet } from './RaidOptionSheet';
import { RankedMapThumbnail } from './RankedMapThumbnail';

type NextRaidSectionProps = { neededItems: readonly NeededItem[]; index: FarmingIndex };

export function NextRaidSection({ neededItems, index }: NextRaidSectionProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const openScreen = useOpenScreen();
  // The map id outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ mapId?: string; isOpen: boolean }>({ isOpen: false });
  const options = rankRaidOptions(neededItems, useKeepSelector(listActiveQuests), index);
  const sheetOption = options.find(({ map }) => map.id === sheet.mapId) ?? options[0];
  const missingMapsNotice = neededItems.some(({ item }) => canHaveMapPoints(item, index)) && (
    <MissingMapsNotice />
  );

  function renderOption(option: RaidOption, rankIndex: number): ReactElement {
    const { map } = option;
    const openSheet = (): void => setSheet({ mapId: map.id, isOpen: true });
    if (rankIndex === 0) return <BestRaidOption key={map.id} option={option} onPress={openSheet} />;
    return (
      <ListRow
        key={map.id}
        title={locale.localizeText(map.name)}
        subtitle={formatRaidReasons(option, locale)}
        leading={<RankedMapThumbnail map={map} rank={rankIndex + 1} />}
        onPress={openSheet}
      />
    );
  }

  if (!sheetOption) {
    return (
      <Section title={t('farming.nextRaid.title')}>
        <NoticeCard
          icon="crosshairs-gps"
          message={t(
            neededItems.length > 0 ? 'farming.nextRaid.noMaps' : 'farming.nextRaid.noNeeds',
          )}
          detail={t('farming.nextRaid.invitation')}
          action={{ label: t('keep.empty.chooseGoal'), onPress: () => openScreen('Goals') }}
        />
        {missingMapsNotice}
      </Section>
    );
  }
  return (
    <ExpandableListSection
      title={t('farming.nextRaid.title')}
      rows={options}
      previewRowCount={3}
      renderRow={renderOption}
    >
      {missingMapsNotice}
      <RaidOptionSheet
        option={sheetOption}
        isOpen={sheet.isOpen}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
      />
    </ExpandableListSection>
  );
}
