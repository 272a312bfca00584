import type { ReactNode } from 'react';

import { MentionLinks } from '@/components/MentionLinks';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import type { Quest } from '@/types/quest';

/** Returns the ids of the records that other parts of the quest's screen link to. */
function listLinkedIds({ trader, mapIds, objectives, requiredItems }: Quest): string[] {
  return [
    trader.id,
    ...mapIds,
    ...objectives.flatMap(({ itemIds }) => itemIds),
    ...requiredItems.map(({ itemId }) => itemId),
  ];
}

type MentionsSectionProps = { quest: Quest };

/** Links to the items, enemies, maps and traders that the objectives and the description name. */
export function MentionsSection({ quest }: MentionsSectionProps): ReactNode {
  const { t } = useLocale();
  const mentions = useProseMentions(
    [...quest.objectives.map(({ text }) => text.en), quest.description?.en],
    listLinkedIds(quest),
  );
  if (mentions.length === 0) return null;
  return (
    <Section title={t('quests.mentions')}>
      <MentionLinks mentions={mentions} isCompact={false} className="-my-1" />
    </Section>
  );
}
