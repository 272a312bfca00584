import { type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ListSheet } from '@/components/ui/ListSheet';
import { Section } from '@/components/ui/Section';
import { buildQuestChain } from '@/domain/quests/questChain';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

import { AdjacentQuests } from './AdjacentQuests';
import { QuestChainRow } from './QuestChainRow';
import { useQuestContext } from './useQuestContext';

type QuestChainSectionProps = { quest: Quest };

/** The quests directly before and after `quest`. A sheet lists all its ancestors and descendants. */
export function QuestChainSection({ quest }: QuestChainSectionProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { graph } = useQuestContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const prerequisites = graph.prerequisitesById.get(quest.id) ?? [];
  const dependents = graph.dependentsById.get(quest.id) ?? [];
  const fullChain = buildQuestChain(graph, quest);
  if (fullChain.length === 1) return null;

  const inlineQuestCount = prerequisites.length + 1 + dependents.length;
  return (
    <Section
      title={t('quests.chain.title')}
      detail={
        fullChain.length > inlineQuestCount
          ? t('common.seeAll', { total: fullChain.length })
          : undefined
      }
      onPressDetail={() => setIsSheetOpen(true)}
    >
      <Card className="py-1.5">
        <AdjacentQuests relation="prerequisites" quests={prerequisites} />
        <QuestChainRow
          quest={quest}
          isCurrent
          isConnectedAbove={prerequisites.length > 0}
          isConnectedBelow={dependents.length > 0}
        />
        <AdjacentQuests relation="dependents" quests={dependents} />
      </Card>
      <ListSheet
        title={t('quests.chain.title')}
        subtitle={localizeText(quest.name)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        rows={fullChain}
        getRowKey={(entry) => entry.quest.id}
        renderRow={(entry) => <QuestChainRow {...entry} isCurrent={entry.quest === quest} />}
      />
    </Section>
  );
}
