import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { useMapName } from './useMapName';

type OpenMapButtonProps = { mapId: string };

export function OpenMapButton({ mapId }: OpenMapButtonProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const { name, isRemoved } = useMapName(mapId);
  if (isRemoved) return null;
  return (
    <Button
      label={t('expeditions.openMap', { name })}
      icon="map-outline"
      variant="secondary"
      size="small"
      onPress={() => openScreen('MapView', { mapId })}
    />
  );
}
