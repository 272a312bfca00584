import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SearchResultList } from '@/components/SearchResultList';
import { CollapsibleSearchField } from '@/components/ui/CollapsibleSearchField';
import { NoResultsState } from '@/components/ui/NoResultsState';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import type { CollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useLocale } from '@/hooks/useLocale';
import { useOfferIndex } from '@/hooks/useOfferIndex';
import { useSearch } from '@/hooks/useSearch';
import type { Locale } from '@/i18n/locale';
import { formatOfferItemName } from '@/i18n/offerText';
import { bucketSortBy } from '@/utils/collections';

import { OfferCard } from './OfferCard';

function getOfferNames({ tradedItem }: ResolvedOffer, locale: Locale): string[] {
  return [formatOfferItemName(tradedItem, locale), tradedItem.englishName];
}

type OfferSearchProps = {
  search: CollapsibleSearch;
  isRotationExpired: boolean;
  onOpenOffer(offer: ResolvedOffer): void;
};

/** Searches the offers of all traders. Sell prices follow the ways to get an item. */
export function OfferSearch({
  search,
  isRotationExpired,
  onOpenOffer,
}: OfferSearchProps): ReactNode {
  const { t } = useLocale();
  const appliedQuery = search.query.trim();
  const matches = useSearch(useOfferIndex().offers, appliedQuery, getOfferNames);
  return (
    <>
      <View className="px-4 py-3">
        <CollapsibleSearchField search={search} placeholder={t('traders.searchPlaceholder')} />
      </View>
      <SearchResultList
        data={bucketSortBy(matches, ({ kind }) => Number(kind === 'sell'))}
        renderItem={({ item: offer }) => (
          <OfferCard
            offer={offer}
            isTraderVisible
            isStale={offer.trader.isRotating && isRotationExpired}
            onOpen={onOpenOffer}
          />
        )}
        scrollResetKey={appliedQuery}
        ListEmptyComponent={<NoResultsState onClearFilters={() => search.setQuery('')} />}
      />
    </>
  );
}
