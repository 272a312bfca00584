import type { ReactNode } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import type { MapPoint } from '@/types/map';

import { getPointStyle } from '../pointStyles';

type PointChipsProps = {
  points: readonly MapPoint[];
  getLabel(point: MapPoint, index: number): string;
  onSelectPoint(point: MapPoint): void;
};

export function PointChips({ points, getLabel, onSelectPoint }: PointChipsProps): ReactNode {
  return (
    <ChipRow>
      {points.map((point, index) => {
        const { icon, color } = getPointStyle(point);
        return (
          <ChipButton
            key={point.id}
            label={getLabel(point, index)}
            icon={icon}
            iconColor={color}
            isSelected
            onPress={() => onSelectPoint(point)}
          />
        );
      })}
    </ChipRow>
  );
}
