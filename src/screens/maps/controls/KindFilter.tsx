import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { groupPoints } from '@/domain/maps/pointGroups';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import { resetMapFilter } from '@/stores/mapFilterStore';
import { MAP_POINT_TYPES, type MapPoint } from '@/types/map';

import { KindFilterSection } from './KindFilterSection';

type KindFilterProps = { points: readonly MapPoint[] };

/** One toggle for each kind that occurs in `points`, by layer. */
export function KindFilter({ points }: KindFilterProps): ReactNode {
  const { t, compareText } = useLocale();
  const { getKindName } = useMapPointText();
  const options = groupPoints(points, ({ kind }) => kind)
    .map(({ firstPoint }) => ({ point: firstPoint, label: getKindName(firstPoint) }))
    .sort((left, right) => compareText(left.label, right.label));
  return (
    <>
      {MAP_POINT_TYPES.map((type) => (
        <KindFilterSection
          key={type}
          type={type}
          options={options.filter(({ point }) => point.type === type)}
        />
      ))}
      <Button variant="secondary" label={t('maps.filter.reset')} onPress={resetMapFilter} />
    </>
  );
}
