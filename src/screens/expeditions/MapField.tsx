import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/MapThumbnail';
import { FormField } from '@/components/ui/FormField';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { RadioTile } from './RadioTile';
import { RemovedMapNotice } from './RemovedMapNotice';

type MapFieldProps = { mapId: string | undefined; error?: string; onChange(mapId: string): void };

export function MapField({ mapId, error, onChange }: MapFieldProps): ReactNode {
  const { t, localizeText } = useLocale();
  const maps = useDataset(DATASETS.maps);
  return (
    <FormField label={t('expeditions.form.map')} error={error}>
      {mapId !== undefined && <RemovedMapNotice mapId={mapId} />}
      <View
        role="radiogroup"
        aria-label={t('expeditions.form.map')}
        className="flex-row flex-wrap gap-2"
      >
        {maps.map((map) => (
          <RadioTile
            key={map.id}
            label={localizeText(map.name)}
            color="primary"
            background={
              <MapThumbnail map={map} className="absolute inset-0 rounded-[14px] opacity-30" />
            }
            isSelected={map.id === mapId}
            onPress={() => onChange(map.id)}
          />
        ))}
      </View>
    </FormField>
  );
}
