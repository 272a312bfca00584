import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { ExpeditionOutcome } from '@/types/expedition';

export const OUTCOME_STYLES: Record<ExpeditionOutcome, { icon: IconName; color: ColorName }> = {
  extracted: { icon: 'exit-run', color: 'primary' },
  died: { icon: 'skull', color: 'error' },
};
