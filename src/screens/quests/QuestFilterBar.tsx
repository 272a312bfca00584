import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { FilterMenu } from '@/components/ui/FilterMenu';
import type { Option } from '@/components/ui/OptionSheet';
import { QUEST_STATUSES, type QuestStatus } from '@/domain/quests/questStatus';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

export type QuestFilters = { status?: QuestStatus; mapId?: string };

type QuestFilterBarProps = {
  filters: QuestFilters;
  statusCounts: Record<QuestStatus, number>;
  onChange(filters: QuestFilters): void;
};

export function QuestFilterBar({
  filters,
  statusCounts,
  onChange,
}: QuestFilterBarProps): ReactNode {
  const { t, localizeText } = useLocale();
  const maps = useDataset(DATASETS.maps);
  const mapOptions = maps.map(({ id, name }): Option<string> => ({
    value: id,
    label: localizeText(name),
    icon: 'map-marker',
    iconColor: 'info',
  }));

  return (
    <ChipRow>
      <FilterMenu
        title={t('quests.filters.map')}
        options={[
          { value: undefined, label: t('quests.filters.allMaps'), icon: 'map-outline' },
          ...mapOptions,
        ]}
        value={filters.mapId}
        onChange={(mapId) => onChange({ ...filters, mapId })}
      />
      <View className="h-5 w-px bg-foreground/15" />
      <View role="radiogroup" className="flex-row gap-2">
        <ChipButton
          role="radio"
          label={t('quests.filters.all')}
          isSelected={filters.status === undefined}
          onPress={() => onChange({ ...filters, status: undefined })}
        />
        {QUEST_STATUSES.map((status) => (
          <ChipButton
            key={status}
            role="radio"
            label={t(`quests.filters.${status}`, { total: statusCounts[status] })}
            isSelected={filters.status === status}
            onPress={() => onChange({ ...filters, status })}
          />
        ))}
      </View>
    </ChipRow>
  );
}
