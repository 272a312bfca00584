import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { listMissingPartIds, trackParts } from '@/domain/guns/partGoals';
import { getInventoryQuantity } from '@/domain/progress';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import { playSuccessHaptic } from '@/utils/haptics';

type TrackPartsButtonProps = { partIds: readonly string[] };

export function TrackPartsButton({ partIds }: TrackPartsButtonProps): ReactNode {
  const { t } = useLocale();
  const { showUndo } = useToast();
  const missingCount = useProgressStore((progress) => listMissingPartIds(progress, partIds).length);
  const isEveryPartOwned = useProgressStore((progress) =>
    partIds.every((id) => getInventoryQuantity(progress, id) > 0),
  );
  const isComplete = missingCount === 0;
  const completeLabel = isEveryPartOwned ? t('guns.parts.owned') : t('goals.tracked');

  function trackMissingParts(): void {
    playSuccessHaptic();
    const undoChange = updateProgress((progress) => trackParts(progress, partIds));
    showUndo(t('guns.parts.trackedToast', { count: missingCount }), undoChange);
  }

  return (
    <Button
      label={isComplete ? completeLabel : t('guns.parts.track')}
      icon={isComplete ? 'check' : 'crosshairs-gps'}
      variant="secondary"
      isDisabled={isComplete}
      className="flex-1"
      onPress={trackMissingParts}
    />
  );
}
