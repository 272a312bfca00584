import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useBackHandler } from './useBackHandler';

export type CollapsibleSearch = {
  isOpen: boolean;
  query: string;
  setQuery(query: string): void;
  toggleSearch(): void;
};

/** State of a search field that a header button opens. Closing the field clears the query. */
export function useCollapsibleSearch(): CollapsibleSearch {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  function toggleSearch(): void {
    setIsOpen(!isOpen);
    setQuery('');
  }

  useBackHandler(useIsFocused() && isOpen, toggleSearch);
  return { isOpen, query, setQuery, toggleSearch };
}
