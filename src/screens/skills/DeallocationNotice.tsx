import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

import type { Deallocation } from './useSkillPlanner';

type DeallocationNoticeProps = { deallocation: Deallocation };

export function DeallocationNotice({ deallocation }: DeallocationNoticeProps): ReactNode {
  const { t } = useLocale();
  const { nodeCount, refundedPoints, undoChange } = deallocation;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1">
      <IconTile icon="backup-restore" color="planner" />
      <View className="grow basis-36">
        <Text variant="row">{t('skills.freed', { count: nodeCount })}</Text>
        <Text variant="secondary">{t('skills.refunded', { count: refundedPoints })}</Text>
      </View>
      <Button label={t('common.undo')} variant="secondary" size="small" onPress={undoChange} />
    </View>
  );
}
