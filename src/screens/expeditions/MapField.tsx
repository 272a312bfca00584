import type { ReactNode } from 'react';
import { View } from 'react-native';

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
        {maps.map(({ id, name }) => (
          <RadioTile
            key={id}
            label={localizeText(name)}
            color="primary"
            isSelected={id === mapId}
            onPress={() => onChange(id)}
          />
        ))}
      </View>
    </FormField>
  );
}
