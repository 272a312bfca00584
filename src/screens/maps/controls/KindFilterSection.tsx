import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/ui/Section';
import { listShownKinds } from '@/domain/maps/pointFilter';
import { useLocale } from '@/hooks/useLocale';
import { setShownKinds, useMapFilterStore } from '@/stores/mapFilterStore';
import type { MapPoint, MapPointType } from '@/types/map';
import { toggleValue } from '@/utils/collections';

import { getPointStyle } from '../pointStyles';
import { VisibilityChip } from './VisibilityChip';

type KindFilterSectionProps = {
  type: MapPointType;
  /** One point of each kind in the layer, with the name of the kind. */
  options: readonly { point: MapPoint; label: string }[];
};

export function KindFilterSection({ type, options }: KindFilterSectionProps): ReactNode {
  const { t } = useLocale();
  const filter = useMapFilterStore();
  if (options.length === 0) return null;

  const kinds = options.map(({ point }) => point.kind);
  const shownKinds = listShownKinds(filter, type, kinds);
  const areAllShown = shownKinds.length === kinds.length;
  return (
    <Section
      title={t(`maps.layers.${type}`)}
      detail={areAllShown ? t('maps.filter.hideAll') : t('maps.filter.showAll')}
      onPressDetail={() => setShownKinds(type, kinds, areAllShown ? [] : kinds)}
    >
      <View className="-mt-1 flex-row flex-wrap gap-x-2">
        {options.map(({ point, label }) => (
          <VisibilityChip
            key={point.kind}
            label={label}
            {...getPointStyle(point)}
            isShown={shownKinds.includes(point.kind)}
            onPress={() => setShownKinds(type, kinds, toggleValue(shownKinds, point.kind))}
          />
        ))}
      </View>
    </Section>
  );
}
