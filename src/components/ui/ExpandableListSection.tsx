import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { ListGroup } from './ListGroup';
import { ListSheet } from './ListSheet';
import { Section } from './Section';

/** Inline rows are not virtualized, so a longer list opens in a sheet. */
const MAX_INLINE_ROW_COUNT = 30;

type ExpandableListSectionProps<Row> = PropsWithChildren<{
  title: string;
  rows: readonly Row[];
  previewRowCount?: number;
  /** Must return an element with a `key`. */
  renderRow(row: Row, index: number): ReactElement;
  /** Shown above `rows`, even when there are none. */
  pinnedRow?: ReactNode;
}>;

/** The first `previewRowCount` rows, with "See all" for the rest. `children` follow the list. */
export function ExpandableListSection<Row>({
  title,
  rows,
  previewRowCount = 5,
  renderRow,
  pinnedRow,
  children,
}: ExpandableListSectionProps<Row>): ReactNode {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0 && !pinnedRow) return null;

  const hasSheet = rows.length > MAX_INLINE_ROW_COUNT;
  const isExpandedInline = isExpanded && !hasSheet;
  const inlineRows = isExpandedInline ? rows : rows.slice(0, previewRowCount);
  const toggleLabel = isExpandedInline
    ? t('common.showLess')
    : t('common.seeAll', { total: rows.length });
  return (
    <Section
      title={title}
      detail={rows.length > previewRowCount ? toggleLabel : undefined}
      onPressDetail={() => setIsExpanded(!isExpanded)}
    >
      <ListGroup>
        {pinnedRow}
        {inlineRows.map(renderRow)}
      </ListGroup>
      {children}
      {hasSheet && (
        <ListSheet
          title={title}
          isOpen={isExpanded}
          onClose={() => setIsExpanded(false)}
          rows={rows}
          getRowKey={(_, index) => String(index)}
          renderRow={renderRow}
        />
      )}
    </Section>
  );
}
