import { type ReactElement, type ReactNode, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { ListSheet } from '@/components/ui/ListSheet';
import { Section } from '@/components/ui/Section';
import { listAncestorQuests, listDescendantQuests } from '@/domain/quests/questGraph';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

import { QuestChainRow } from './QuestChainRow';
import { useQuestContext } from './useQuestContext';

type QuestChainSectionProps = { quest: Quest };

/** The quests directly before and after `quest`. A sheet lists all its ancestors and descendants. */
export function QuestChainSection({ quest }: QuestChainSectionProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { graph } = useQuestContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const directChain = [
    ...(graph.prerequisitesById.get(quest.id) ?? []),
    quest,
    ...(graph.dependentsById.get(quest.id) ?? []),
  ];
  const fullChain = [
    ...listAncestorQuests(graph, quest.id),
    quest,
    ...listDescendantQuests(graph, quest.id),
  ];
  if (directChain.length === 1) return null;

  function renderRow(member: Quest, chain: Quest[]): ReactElement {
    return (
      <QuestChainRow
        key={member.id}
        quest={member}
        isCurrent={member === quest}
        isFirst={member === chain[0]}
        isLast={member === chain.at(-1)}
      />
    );
  }

  return (
    <Section
      title={t('quests.chain.title')}
      detail={
        fullChain.length > directChain.length
          ? t('common.seeAll', { total: fullChain.length })
          : undefined
      }
      onPressDetail={() => setIsSheetOpen(true)}
    >
      <Card className="py-1.5">{directChain.map((member) => renderRow(member, directChain))}</Card>
      <ListSheet
        title={t('quests.chain.title')}
        subtitle={localizeText(quest.name)}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        rows={fullChain}
        getRowKey={({ id }) => id}
        renderRow={(member) => renderRow(member, fullChain)}
      />
    </Section>
  );
}
