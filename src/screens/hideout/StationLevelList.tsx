import sortBy from 'lodash/sortBy';
import { type ReactNode, useMemo } from 'react';

import { FIRST_STATION_LEVEL, groupUnlocksByLevel } from '@/domain/hideout/levelUnlocks';
import type { StationPlan } from '@/domain/hideout/stationPlan';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import type { HideoutStation } from '@/types/hideout';

import { StationLevel } from './StationLevel';
import { UnlocksRow } from './UnlocksRow';

type StationLevelListProps = { station: HideoutStation; plan: StationPlan };

export function StationLevelList({ station, plan }: StationLevelListProps): ReactNode {
  const { localizeText } = useLocale();
  const catalog = useCatalog();
  const unlocksByLevel = useMemo(
    () => groupUnlocksByLevel(catalog, station.id),
    [catalog, station.id],
  );

  if (station.levels.length === 0) {
    return (
      <UnlocksRow
        title={localizeText(station.name)}
        unlocks={unlocksByLevel.get(FIRST_STATION_LEVEL)}
      />
    );
  }

  // Built levels are last, so that the next cost is in view.
  const sortedLevels = sortBy(station.levels, ({ level }) => level <= plan.builtLevel);
  return sortedLevels.map((level) => (
    <StationLevel
      key={level.level}
      station={station}
      level={level}
      plan={plan}
      unlocks={unlocksByLevel.get(level.level)}
    />
  ));
}
