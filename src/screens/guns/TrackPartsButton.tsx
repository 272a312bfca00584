import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { listUntrackedPartIds, trackParts } from '@/domain/guns/partGoals';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import { playSuccessHaptic } from '@/utils/haptics';

type TrackPartsButtonProps = { partIds: readonly string[] };

export function TrackPartsButton({ partIds }: TrackPartsButtonProps): ReactNode {
  const { t } = useLocale();
  const { showUndo } = useToast();
  const untrackedCount = useProgressStore(
    (progress) => listUntrackedPartIds(progress, partIds).length,
  );
  const isTracked = untrackedCount === 0;

  function trackBuildParts(): void {
    playSuccessHaptic();
    const undoChange = updateProgress((progress) => trackParts(progress, partIds));
    showUndo(t('guns.parts.trackedToast', { count: untrackedCount }), undoChange);
  }

  return (
    <Button
      label={isTracked ? t('goals.tracked') : t('guns.parts.track')}
      icon={isTracked ? 'check' : 'crosshairs-gps'}
      variant="secondary"
      isDisabled={isTracked}
      className="flex-1"
      onPress={trackBuildParts}
    />
  );
}
