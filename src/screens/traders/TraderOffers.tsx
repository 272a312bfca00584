import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ScreenList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { findCurrencyItem, getDefaultOfferKind } from '@/domain/traders/offerLists';
import type { ExpirySync } from '@/hooks/useExpirySync';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { formatTraderName } from '@/i18n/offerText';
import { OFFER_KINDS, type OfferKind, type Trader } from '@/types/trader';

import { CurrencyCard } from './CurrencyCard';
import { OfferCard } from './OfferCard';
import { OffersEmptyState } from './OffersEmptyState';
import { RotationCard } from './RotationCard';
import { useTraderOffers } from './useTraderOffers';

type TraderOffersProps = {
  trader: Trader;
  /** The offer that a link leads to. Its list opens with it highlighted at the top. */
  linkedOffer: ResolvedOffer | undefined;
  /** `undefined` until the player selects a list of this trader. */
  selectedKind: OfferKind | undefined;
  rotationSync: ExpirySync;
  onSelectKind(kind: OfferKind): void;
  onOpenOffer(offer: ResolvedOffer): void;
};

export function TraderOffers({
  trader,
  linkedOffer,
  selectedKind,
  rotationSync,
  onSelectKind,
  onOpenOffer,
}: TraderOffersProps): ReactNode {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const isNarrow = useIsNarrow();
  const offers = useTraderOffers(trader, linkedOffer);
  const defaultKind = getDefaultOfferKind(offers);
  const kind = selectedKind ?? linkedOffer?.kind ?? defaultKind;
  const listOffers = (listKind: OfferKind): ResolvedOffer[] =>
    offers.filter((offer) => offer.kind === listKind);
  const listedOffers = listOffers(kind);
  const currencyItem = findCurrencyItem(listedOffers);

  const header = (
    <View className="gap-3 pb-3">
      {trader.rotationEndsAt !== undefined && (
        <RotationCard endsAt={trader.rotationEndsAt} rotationSync={rotationSync} />
      )}
      <SegmentedControl
        segments={OFFER_KINDS.map((value) => ({
          value,
          label: t(`traders.kinds.${value}`),
          detail: isNarrow ? undefined : formatNumber(listOffers(value).length),
          detailColor: value === kind ? 'primary' : 'muted',
        }))}
        value={kind}
        onChange={onSelectKind}
      />
      {currencyItem && <CurrencyCard item={currencyItem} />}
    </View>
  );

  return (
    <ScreenList
      data={listedOffers}
      keyExtractor={({ key }) => key}
      renderItem={({ item: offer }) => (
        <OfferCard
          offer={offer}
          isHighlighted={offer === linkedOffer}
          isStale={trader.isRotating && rotationSync.isExpired}
          onOpen={onOpenOffer}
        />
      )}
      scrollResetKey={`${trader.id}/${kind}`}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <OffersEmptyState
          traderName={formatTraderName(trader.name, locale)}
          kind={kind}
          suggestedKind={defaultKind}
          onSelectKind={onSelectKind}
        />
      }
    />
  );
}
