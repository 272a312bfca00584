import type { ReactNode } from 'react';
import { View } from 'react-native';

import { resetProject } from '@/domain/hideout/projectActions';
import { resetStation } from '@/domain/hideout/stationActions';
import { resetItem } from '@/domain/progress';
import { resetQuest } from '@/domain/quests/questActions';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress } from '@/stores/progressStore';

import { GOAL_STYLES } from './goals/goalStyles';
import { QuantityText } from './items/QuantityText';
import { RemovedChip } from './RemovedChip';
import { Card } from './ui/Card';
import { IconButton } from './ui/IconButton';
import { IconTile } from './ui/IconTile';
import { ListRow } from './ui/ListRow';

const RECORD_KINDS = {
  item: { icon: 'cube-outline', resetRecord: resetItem },
  quest: { icon: GOAL_STYLES.quest.icon, resetRecord: resetQuest },
  station: { icon: GOAL_STYLES.hideout.icon, resetRecord: resetStation },
  project: { icon: GOAL_STYLES.project.icon, resetRecord: resetProject },
} as const;

type RemovedRecordRowProps = {
  kind: keyof typeof RECORD_KINDS;
  id: string;
  /** The inventory quantity of a removed item. */
  quantity?: number;
  className?: string;
};

/** A game record that has player progress and is no longer in the game, with a button to delete that progress. */
export function RemovedRecordRow({
  kind,
  id,
  quantity = 0,
  className,
}: RemovedRecordRowProps): ReactNode {
  const { t } = useLocale();
  const { showUndo } = useToast();
  const name = useLastKnownName(kind, id) ?? t('common.unknownName');
  const { icon, resetRecord } = RECORD_KINDS[kind];

  function deleteProgress(): void {
    const undoChange = updateProgress((progress) => resetRecord(progress, id));
    showUndo(t('common.deletedToast', { name }), undoChange);
  }

  return (
    <Card testID={`removed-${kind}-${id}`} className={className}>
      <ListRow
        title={name}
        subtitle={
          <View className="flex-row flex-wrap items-center gap-x-2 pt-1">
            <RemovedChip />
            {quantity > 0 && <QuantityText quantity={quantity} variant="label" />}
          </View>
        }
        leading={<IconTile icon={icon} color="muted" />}
        control={
          <IconButton
            icon="trash-can-outline"
            color="muted"
            accessibilityLabel={t('common.deleteNamed', { name })}
            onPress={deleteProgress}
            className="-mr-2"
          />
        }
      />
    </Card>
  );
}
