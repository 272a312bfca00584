import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { useLocale } from '@/hooks/useLocale';
import type { MapFloor } from '@/types/map';

type FloorSwitchProps = {
  floors: readonly MapFloor[];
  floorId: string;
  onChange(floorId: string): void;
};

export function FloorSwitch({ floors, floorId, onChange }: FloorSwitchProps): ReactNode {
  const { t, translateTerm } = useLocale();
  if (floors.length < 2) return null;
  return (
    <View
      role="radiogroup"
      aria-label={t('maps.floor')}
      className="mx-4 flex-row flex-wrap gap-x-2 self-start"
    >
      {floors.map(({ id }, index) => (
        <ChipButton
          key={id}
          role="radio"
          label={translateTerm('maps.floors', id)}
          icon={index === 0 ? 'stairs-up' : 'stairs-down'}
          iconColor={id === floorId ? 'primary' : 'muted'}
          isSelected={id === floorId}
          onPress={() => onChange(id)}
        />
      ))}
    </View>
  );
}
