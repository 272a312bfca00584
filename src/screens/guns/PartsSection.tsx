import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isPartOwned } from '@/domain/guns/partGoals';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { PartRow } from './PartRow';

type PartsSectionProps = { parts: readonly Item[] };

export function PartsSection({ parts }: PartsSectionProps): ReactNode {
  const { t } = useLocale();
  const hasOwnedPart = useProgressStore((progress) =>
    parts.some(({ id }) => isPartOwned(progress, id)),
  );
  return (
    <Section title={t('guns.parts.title')}>
      <ListGroup>
        {parts.map((part) => (
          <PartRow key={part.id} part={part} />
        ))}
      </ListGroup>
      {hasOwnedPart && (
        <Text variant="secondary" className="px-1">
          {t('guns.parts.ownedHint')}
        </Text>
      )}
    </Section>
  );
}
