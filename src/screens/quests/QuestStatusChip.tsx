import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';

const STATUS_STYLES: Record<QuestStatus, { icon: IconName; color: ColorName }> = {
  active: { icon: 'play', color: 'primary' },
  available: { icon: 'circle-outline', color: 'info' },
  locked: { icon: 'lock', color: 'muted' },
  done: { icon: 'check', color: 'foreground' },
};

type QuestStatusChipProps = { status: QuestStatus };

export function QuestStatusChip({ status }: QuestStatusChipProps): ReactNode {
  const { t } = useLocale();
  return <Chip label={t(`quests.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
