import type { ReactNode } from 'react';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Quest } from '@/types/quest';
import { joinDetails } from '@/utils/joinDetails';

type QuestLinkRowProps = { quest: Quest };

export function QuestLinkRow({ quest }: QuestLinkRowProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={localizeText(quest.name)}
      subtitle={joinDetails(
        t('goals.kinds.quest'),
        translateTerm('terms.traderNames', quest.trader.name),
      )}
      leading={<IconTile {...GOAL_STYLES.quest} />}
      onPress={() => openScreen('QuestDetail', { questId: quest.id })}
    />
  );
}
