import type { ReactNode } from 'react';

import { MentionLinks } from '@/components/MentionLinks';
import { useMentions } from '@/hooks/useMentions';
import type { Quest } from '@/types/quest';

type ObjectiveLinksProps = { quest: Quest };

/** Links to the enemies that the objectives name. Item names such as `Oil` also occur as plain words. */
export function ObjectiveLinks({ quest }: ObjectiveLinksProps): ReactNode {
  const mentions = useMentions(quest.objectives.map(({ text }) => text.en));
  return (
    <MentionLinks mentions={mentions.filter(({ kind }) => kind === 'enemy')} className="-mt-2" />
  );
}
