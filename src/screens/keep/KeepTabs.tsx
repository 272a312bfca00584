import type { ReactNode } from 'react';

import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLabelCounts } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { KEEP_LABELS, type KeepLabel } from '@/types/progress';

type KeepTabsProps = { label: KeepLabel; onChange(label: KeepLabel): void };

export function KeepTabs({ label, onChange }: KeepTabsProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const labelCounts = useLabelCounts();
  return (
    <SegmentedControl
      segments={KEEP_LABELS.map((value) => ({
        value,
        label: t(`keep.labels.${value}`),
        detail: formatNumber(labelCounts[value]),
        detailColor: KEEP_LABEL_STYLES[value].color,
      }))}
      value={label}
      onChange={onChange}
    />
  );
}
