import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { ListGroup } from './ListGroup';
import { Section } from './Section';

type ExpandableListSectionProps<Row> = PropsWithChildren<{
  title: string;
  /** A few dozen at most, since the list is not virtualized. */
  rows: readonly Row[];
  previewRowCount: number;
  /** Must return an element with a `key`. */
  renderRow(row: Row, index: number): ReactElement;
}>;

/** The first `previewRowCount` rows, which "See all" expands in place. `children` follow the list. */
export function ExpandableListSection<Row>({
  title,
  rows,
  previewRowCount,
  renderRow,
  children,
}: ExpandableListSectionProps<Row>): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const toggleLabel = isExpanded
    ? t('common.showLess')
    : t('common.seeAll', { total: rows.length });
  return (
    <Section
      title={title}
      detail={rows.length > previewRowCount ? toggleLabel : undefined}
      onPressDetail={() => setIsExpanded(!isExpanded)}
    >
      <ListGroup>{(isExpanded ? rows : rows.slice(0, previewRowCount)).map(renderRow)}</ListGroup>
      {children}
    </Section>
  );
}
