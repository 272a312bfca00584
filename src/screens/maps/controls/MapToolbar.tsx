import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LinkedNotes } from '@/components/notes/LinkedNotes';
import { ChipButton } from '@/components/ui/ChipButton';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useLocale } from '@/hooks/useLocale';
import { useMapFilterStore } from '@/stores/mapFilterStore';
import type { GameMap, MapPoint } from '@/types/map';

import { KindFilter } from './KindFilter';

const ZOOM_FACTOR = 2;

type MapToolbarProps = {
  map: GameMap;
  points: readonly MapPoint[];
  /** `undefined` is an ordinary raid. */
  condition: string | undefined;
  onChangeCondition(condition: string | undefined): void;
  onZoom(factor: number): void;
};

export function MapToolbar({
  map,
  points,
  condition,
  onChangeCondition,
  onZoom,
}: MapToolbarProps): ReactNode {
  const { t, compareText, localizeText, translateTerm } = useLocale();
  const bottom = useBottomInset();
  const hasHiddenKinds = useMapFilterStore((filter) => filter.hiddenKinds.length > 0);
  const [openSheetName, setOpenSheetName] = useState<'filter' | 'condition' | 'notes'>();
  const closeSheet = (): void => setOpenSheetName(undefined);
  const getConditionName = (name: string | undefined): string =>
    name ? translateTerm('maps.conditions', name) : t('maps.filter.ordinaryRaid');
  const conditions = [...map.conditions].sort((left, right) =>
    compareText(getConditionName(left), getConditionName(right)),
  );

  return (
    <>
      <View className="absolute right-4 mb-[52px] rounded-full bg-raised" style={{ bottom }}>
        <IconButton
          icon="plus"
          accessibilityLabel={t('maps.zoomIn')}
          onPress={() => onZoom(ZOOM_FACTOR)}
        />
        <IconButton
          icon="minus"
          accessibilityLabel={t('maps.zoomOut')}
          onPress={() => onZoom(1 / ZOOM_FACTOR)}
        />
      </View>
      <View className="absolute inset-x-4 flex-row items-end gap-2" style={{ bottom }}>
        {points.length > 0 && (
          <IconButton
            icon="tune-variant"
            color={hasHiddenKinds ? 'primary' : 'foreground'}
            accessibilityLabel={t('maps.filter.title')}
            onPress={() => setOpenSheetName('filter')}
            className="bg-raised"
          />
        )}
        {points.length > 0 && map.conditions.length > 0 && (
          <View className="shrink">
            <ChipButton
              label={getConditionName(condition)}
              icon="weather-partly-cloudy"
              iconColor={condition ? 'primary' : 'muted'}
              isSelected={condition !== undefined}
              hasMenu
              onPress={() => setOpenSheetName('condition')}
            />
          </View>
        )}
        <IconButton
          icon="notebook-outline"
          accessibilityLabel={t('maps.notes')}
          onPress={() => setOpenSheetName('notes')}
          className="ml-auto bg-raised"
        />
      </View>
      <Sheet
        title={t('maps.filter.title')}
        isOpen={openSheetName === 'filter'}
        onClose={closeSheet}
      >
        <KindFilter points={points} />
      </Sheet>
      <OptionSheet
        title={t('maps.filter.condition')}
        isOpen={openSheetName === 'condition'}
        onClose={closeSheet}
        options={[undefined, ...conditions].map((value) => ({
          value,
          label: getConditionName(value),
        }))}
        value={condition}
        onChange={onChangeCondition}
      />
      <Sheet title={localizeText(map.name)} isOpen={openSheetName === 'notes'} onClose={closeSheet}>
        <LinkedNotes linkType="map" linkId={map.id} />
      </Sheet>
    </>
  );
}
