import { type ReactNode, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListSheet } from '@/components/ui/ListSheet';
import { Section } from '@/components/ui/Section';
import type { ItemRelation } from '@/domain/items/itemRelations';
import { useLocale } from '@/hooks/useLocale';

import { RelationRow } from './RelationRow';

const PREVIEW_ROW_COUNT = 5;

type RelationSectionProps = {
  title: string;
  relations: ItemRelation[];
  /** A row above the relations. */
  firstRow?: ReactNode;
};

/** The first few `relations`, with all of them in a sheet behind "See all". */
export function RelationSection({ title, relations, firstRow }: RelationSectionProps): ReactNode {
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (relations.length === 0 && !firstRow) return null;
  return (
    <Section
      title={title}
      detail={
        relations.length > PREVIEW_ROW_COUNT
          ? t('common.seeAll', { total: relations.length })
          : undefined
      }
      onPressDetail={() => setIsSheetOpen(true)}
    >
      <ListGroup>
        {firstRow}
        {relations.slice(0, PREVIEW_ROW_COUNT).map((relation, index) => (
          <RelationRow key={index} relation={relation} />
        ))}
      </ListGroup>
      <ListSheet
        title={title}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        rows={relations}
        getRowKey={(_, index) => String(index)}
        renderRow={(relation) => <RelationRow relation={relation} />}
      />
    </Section>
  );
}
