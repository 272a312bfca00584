import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GOAL_REFERENCE_KINDS } from '@/domain/goals/trackedGoals';
import { resetProject } from '@/domain/hideout/projectActions';
import { resetStation } from '@/domain/hideout/stationActions';
import { resetQuest } from '@/domain/quests/questActions';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress } from '@/stores/progressStore';

import { RemovedChip } from '../RemovedChip';
import { GOAL_STYLES } from './goalStyles';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

const RESET_ACTIONS = { quest: resetQuest, hideout: resetStation, project: resetProject };

type RemovedRecordRowProps = { goalKind: keyof typeof RESET_ACTIONS; id: string };

/** A quest, station or project that has player progress and is no longer in the game. */
export function RemovedRecordRow({ goalKind, id }: RemovedRecordRowProps): ReactNode {
  const { t } = useLocale();
  const { showUndo } = useToast();
  const name = useLastKnownName(GOAL_REFERENCE_KINDS[goalKind], id) ?? t('common.unknownName');

  function deleteProgress(): void {
    const undoChange = updateProgress((progress) => RESET_ACTIONS[goalKind](progress, id));
    showUndo(t('common.deletedToast', { name }), undoChange);
  }

  return (
    <Card testID={`removed-${goalKind}-${id}`} className="mt-2">
      <ListRow
        title={name}
        subtitle={
          <View className="pt-1">
            <RemovedChip />
          </View>
        }
        leading={<IconTile icon={GOAL_STYLES[goalKind].icon} color="muted" />}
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
