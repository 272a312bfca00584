import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from './ScreenList';
import { SearchResultList, type SearchResultListProps } from './SearchResultList';
import { RetainedView } from './ui/RetainedView';

type SearchableListProps<Row> = SearchResultListProps<Row> &
  Pick<FlashListProps<Row>, 'keyExtractor' | 'getItemType' | 'ListHeaderComponent'> & {
    query: string;
    /** True while `data` holds the results of `query`, which are shown without the header. */
    isSearching: boolean;
    /** Mounts the result rows hidden, so that the first keystroke only has to update them. */
    isSearchExpected?: boolean;
    /** The default is `renderItem`. */
    renderResult?: SearchResultListProps<Row>['renderItem'];
  };

/** The full list stays mounted behind the results, so ending a search restores its scroll position. */
export function SearchableList<Row>({
  query,
  isSearching,
  isSearchExpected = false,
  scrollResetKey = '',
  renderItem,
  renderResult,
  keyExtractor,
  getItemType,
  ListHeaderComponent,
  ...listProps
}: SearchableListProps<Row>): ReactNode {
  return (
    <View className="flex-1">
      {(isSearching || isSearchExpected) && (
        <RetainedView isHidden={!isSearching}>
          <SearchResultList
            {...listProps}
            renderItem={renderResult ?? renderItem}
            scrollResetKey={`${scrollResetKey}:${query}`}
          />
        </RetainedView>
      )}
      <RetainedView isHidden={isSearching}>
        <ScreenList
          {...listProps}
          renderItem={renderItem}
          scrollResetKey={scrollResetKey}
          keyExtractor={keyExtractor}
          getItemType={getItemType}
          ListHeaderComponent={ListHeaderComponent}
        />
      </RetainedView>
    </View>
  );
}
