import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { setKeepOverride } from '@/domain/progress';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import { KEEP_LABELS, type KeepLabel } from '@/types/progress';

type OverrideOption = KeepLabel | 'automatic';

type KeepOverrideControlProps = { itemId: string };

export function KeepOverrideControl({ itemId }: KeepOverrideControlProps): ReactNode {
  const { t } = useLocale();
  const overrideLabel = useProgressStore((progress) => progress.overrides[itemId]?.label);

  function selectOverride(label: OverrideOption): void {
    const override =
      label === 'automatic' ? undefined : { label, updatedAt: new Date().toISOString() };
    updateProgress((progress) => setKeepOverride(progress, itemId, override));
  }

  return (
    <SegmentedControl<OverrideOption>
      segments={[
        { value: 'automatic', label: t('itemDetail.automaticLabel') },
        ...KEEP_LABELS.map((value) => ({ value, label: t(`keep.labels.${value}`) })),
      ]}
      value={overrideLabel ?? 'automatic'}
      onChange={selectOverride}
    />
  );
}
