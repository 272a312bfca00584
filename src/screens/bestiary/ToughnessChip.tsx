import type { ReactNode } from 'react';

import { TOUGHNESS_STYLES } from '@/components/enemies/toughnessStyles';
import { Chip } from '@/components/ui/Chip';
import { useLocale } from '@/hooks/useLocale';
import type { Toughness } from '@/types/enemy';

type ToughnessChipProps = { toughness: Toughness };

export function ToughnessChip({ toughness }: ToughnessChipProps): ReactNode {
  const { t } = useLocale();
  return <Chip {...TOUGHNESS_STYLES[toughness]} label={t(`bestiary.toughness.${toughness}`)} />;
}
