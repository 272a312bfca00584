import type { ReactNode } from 'react';

import type { CollapsibleSearch } from '@/hooks/useCollapsibleSearch';

import { SearchField } from './SearchField';

type CollapsibleSearchFieldProps = { search: CollapsibleSearch; placeholder: string };

/** The field that a `SearchToggleButton` opens. */
export function CollapsibleSearchField({
  search,
  placeholder,
}: CollapsibleSearchFieldProps): ReactNode {
  if (!search.isOpen) return null;
  return (
    <SearchField
      autoFocus
      value={search.query}
      onChangeText={search.setQuery}
      placeholder={placeholder}
    />
  );
}
