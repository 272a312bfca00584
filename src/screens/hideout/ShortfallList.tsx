import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShortfallRow } from '@/components/goals/ShortfallRow';
import { ScreenList } from '@/components/ScreenList';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { HideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useLocale } from '@/hooks/useLocale';

import { BuildableLevelsSection } from './BuildableLevelsSection';
import { TargetsCard } from './TargetsCard';

type ShortfallListProps = {
  plan: HideoutPlan;
  onShowStations(stationId?: string): void;
  onShowProjects(): void;
};

/** The combined materials of all tracked levels against the inventory. */
export function ShortfallList({
  plan,
  onShowStations,
  onShowProjects,
}: ShortfallListProps): ReactNode {
  const { t } = useLocale();
  const { trackedStations, shortfalls, missingItemCount, isFullyBuilt } = plan;

  if (trackedStations.length === 0) {
    const keyPrefix = isFullyBuilt ? 'hideout.allBuilt' : 'hideout.shortfall.empty';
    return (
      <ScreenScrollView>
        <EmptyState
          icon={isFullyBuilt ? 'trophy' : 'crosshairs-gps'}
          title={t(`${keyPrefix}.title`)}
          message={t(`${keyPrefix}.message`)}
          action={{
            label: t(`${keyPrefix}.action`),
            onPress: isFullyBuilt ? onShowProjects : onShowStations,
          }}
        />
      </ScreenScrollView>
    );
  }

  const countLabel =
    missingItemCount > 0
      ? t('hideout.shortfall.itemCount', { count: missingItemCount })
      : t('hideout.shortfall.covered');

  return (
    <ScreenList
      data={shortfalls}
      keyExtractor={({ itemId }) => itemId}
      renderItem={({ item: shortfall, index }) => (
        <ListGroupRow
          testID={`hideout-shortfall-${shortfall.itemId}`}
          isFirst={index === 0}
          isLast={index === shortfalls.length - 1}
        >
          <ShortfallRow key={shortfall.itemId} shortfall={shortfall} />
        </ListGroupRow>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponent={
        <View className="gap-1">
          <TargetsCard plan={plan} onSelectStation={onShowStations} />
          {shortfalls.length > 0 && (
            <SectionHeader title={t('hideout.shortfall.title')} detail={countLabel} />
          )}
        </View>
      }
      // Below the rows, so that no row moves when its stepper makes a level buildable.
      ListFooterComponent={
        <BuildableLevelsSection
          trackedStations={trackedStations}
          onSelectStation={onShowStations}
        />
      }
    />
  );
}
