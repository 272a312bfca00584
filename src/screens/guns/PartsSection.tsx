import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { PartRow } from './PartRow';

type PartsSectionProps = { parts: readonly Item[] };

export function PartsSection({ parts }: PartsSectionProps): ReactNode {
  const { t } = useLocale();
  return (
    <Section title={t('guns.parts.title')}>
      <ListGroup>
        {parts.map((part) => (
          <PartRow key={part.id} part={part} />
        ))}
      </ListGroup>
    </Section>
  );
}
