import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

import type { Deallocation } from './useSkillPlanner';

type DeallocationNoticeProps = { deallocation: Deallocation };

export function DeallocationNotice({ deallocation }: DeallocationNoticeProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const { nodeCount, refundedPoints, undoChange } = deallocation;
  return (
    <View className="flex-row items-center gap-3">
      {!isNarrow && <IconTile icon="backup-restore" color="planner" />}
      <View className="flex-1">
        <Text variant="row">{t('skills.freed', { count: nodeCount })}</Text>
        <Text variant="secondary">{t('skills.refunded', { count: refundedPoints })}</Text>
      </View>
      <Button label={t('common.undo')} variant="secondary" size="small" onPress={undoChange} />
    </View>
  );
}
