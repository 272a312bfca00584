import { type ReactElement, type ReactNode, useState } from 'react';

import { RemovedRecordRow } from '@/components/RemovedRecordRow';
import { SearchableList } from '@/components/SearchableList';
import { ListSectionHeader } from '@/components/ui/ListSectionHeader';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { ADVICE_PREVIEW_COUNT, type KeepListRow } from '@/domain/keep/keepListRows';
import { useLocale } from '@/hooks/useLocale';
import type { KeepLabel } from '@/types/progress';

import { KeepEmptyState } from './KeepEmptyState';
import { KeepRow } from './KeepRow';
import { useKeepListRows } from './useKeepListRows';
import { ValueRow } from './ValueRow';

type KeepListProps = {
  label: KeepLabel;
  query: string;
  isSearching: boolean;
  onClearQuery(): void;
};

export function KeepList({ label, query, isSearching, onClearQuery }: KeepListProps): ReactNode {
  const { t } = useLocale();
  const [isAdviceExpanded, setIsAdviceExpanded] = useState(false);
  const rows = useKeepListRows(label, query, isAdviceExpanded);

  function renderRow({ item: row }: { item: KeepListRow }): ReactElement {
    switch (row.kind) {
      case 'keepItem':
        return <KeepRow item={row.item} />;
      case 'valueItem':
        return <ValueRow item={row.item} />;
      case 'advice':
        return <ValueRow {...row.advice} />;
      case 'removedItem':
        return <RemovedRecordRow kind="item" id={row.itemId} quantity={row.quantity} />;
      case 'scrapHeader':
        return <ListSectionHeader title={t('keep.scrapTitle')} />;
      case 'adviceHeader': {
        const toggleLabel = isAdviceExpanded
          ? t('common.showLess')
          : t('common.seeAll', { total: row.adviceCount });
        return (
          <ListSectionHeader
            title={t('keep.adviceTitle')}
            detail={row.adviceCount > ADVICE_PREVIEW_COUNT ? toggleLabel : undefined}
            onPressDetail={() => setIsAdviceExpanded(!isAdviceExpanded)}
          />
        );
      }
    }
  }

  return (
    <SearchableList
      query={query}
      isSearching={isSearching}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      scrollResetKey={label}
      ListEmptyComponent={
        query === '' ? (
          <KeepEmptyState label={label} />
        ) : (
          <NoResultsState onClearFilters={onClearQuery} />
        )
      }
    />
  );
}
