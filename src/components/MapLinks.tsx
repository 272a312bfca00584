import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS } from '@/services/sync/datasets';

import { ChipButton } from './ui/ChipButton';
import { Section } from './ui/Section';

type MapLinksProps = {
  mapIds: readonly string[];
  focus: { questId: string } | { enemyId: string };
};

/** "Show on map": one link per known map in `mapIds`, which opens that map on the points of `focus`. */
export function MapLinks({ mapIds, focus }: MapLinksProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const maps = useDataset(DATASETS.maps).filter(({ id }) => mapIds.includes(id));
  if (maps.length === 0) return null;
  return (
    <Section title={t('common.showOnMap')}>
      <View className="-my-1 flex-row flex-wrap gap-x-2">
        {maps.map(({ id, name }) => (
          <ChipButton
            key={id}
            role="link"
            icon="map-marker"
            iconColor="info"
            label={localizeText(name)}
            onPress={() => openScreen('MapView', { mapId: id, ...focus })}
          />
        ))}
      </View>
    </Section>
  );
}
