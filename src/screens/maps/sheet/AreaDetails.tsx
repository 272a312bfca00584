import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { MapArea } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { AREA_STYLE, TYPE_STYLES } from '../pointStyles';
import { AddMapNoteButton } from './AddMapNoteButton';
import { DetailsHeader } from './DetailsHeader';

type AreaDetailsProps = { mapId: string; area: MapArea; onClose(): void };

export function AreaDetails({ mapId, area, onClose }: AreaDetailsProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const floorName = area.floorId && translateTerm('maps.floors', area.floorId);
  return (
    <>
      <DetailsHeader
        {...AREA_STYLE}
        title={area.name}
        subtitle={joinDetails(t('maps.area'), floorName)}
        onClose={onClose}
      />
      {area.lootZones.length > 0 && (
        <View className="gap-2 py-2">
          <Text variant="section" role="heading" className="px-1">
            {t('maps.lootZones')}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {area.lootZones.map((zone) => (
              <Chip
                key={zone}
                {...TYPE_STYLES.loot}
                label={translateTerm('terms.lootZones', zone)}
              />
            ))}
          </View>
        </View>
      )}
      <AddMapNoteButton mapId={mapId} />
    </>
  );
}
