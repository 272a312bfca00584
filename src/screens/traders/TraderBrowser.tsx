import { type ReactNode, useMemo, useState } from 'react';

import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { SearchToggleButton } from '@/components/ui/SearchToggleButton';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { findRotatingTrader } from '@/domain/traders/rotation';
import { useCatalog } from '@/hooks/useCatalog';
import { useCollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useExpirySync } from '@/hooks/useExpirySync';
import { useLocale } from '@/hooks/useLocale';
import { useOfferIndex } from '@/hooks/useOfferIndex';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS } from '@/services/sync/datasets';
import type { OfferKind } from '@/types/trader';

import { OfferSearch } from './OfferSearch';
import { OfferSheet } from './OfferSheet';
import { TraderOffers } from './TraderOffers';
import { TradersSkeleton } from './TradersSkeleton';
import { TraderTabs } from './TraderTabs';

const REQUIRED_DATASETS = [DATASETS.items, DATASETS.traders];

type TraderBrowserProps = { linkedTraderId: string | undefined; linkedOfferId: string | undefined };

export function TraderBrowser({ linkedTraderId, linkedOfferId }: TraderBrowserProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const search = useCollapsibleSearch();
  const { traders } = useCatalog();
  const rotationEndsAt = findRotatingTrader(traders)?.rotationEndsAt;
  const rotationSync = useExpirySync(DATASETS.rotatingTraders, rotationEndsAt);

  const [traderId, setTraderId] = useState(linkedTraderId);
  const [selectedKind, setSelectedKind] = useState<OfferKind>();
  const trader = traderId === undefined ? traders[0] : traders.find(({ id }) => id === traderId);

  const { offers } = useOfferIndex();
  const linkedOffer = useMemo(
    () => offers.find((offer) => offer.trader.id === linkedTraderId && offer.id === linkedOfferId),
    [offers, linkedTraderId, linkedOfferId],
  );
  const [sheetState, setSheetState] = useState<{ offer?: ResolvedOffer; isOpen: boolean }>();
  const sheet = sheetState ?? { offer: linkedOffer, isOpen: linkedOffer?.kind === 'barter' };

  function openOffer(offer: ResolvedOffer): void {
    const { item } = offer.tradedItem;
    if (item && offer.kind !== 'barter' && !search.isOpen)
      openScreen('ItemDetail', { itemId: item.id });
    else setSheetState({ offer, isOpen: true });
  }

  function selectTrader(id: string): void {
    setTraderId(id);
    setSelectedKind(undefined);
  }

  function openTrader(id: string): void {
    setSheetState({ ...sheet, isOpen: false });
    search.toggleSearch();
    selectTrader(id);
  }

  if (!trader) {
    // The link may name the rotating trader, so "not found" waits for that dataset too.
    return (
      <Screen
        title={t('traders.title')}
        requiredDatasets={[...REQUIRED_DATASETS, DATASETS.rotatingTraders]}
        skeleton={<TradersSkeleton />}
      >
        <NotFoundState />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('traders.title')}
      headerRight={<SearchToggleButton isOpen={search.isOpen} onPress={search.toggleSearch} />}
      requiredDatasets={REQUIRED_DATASETS}
      optionalDatasets={[DATASETS.rotatingTraders]}
      skeleton={<TradersSkeleton />}
    >
      {search.isOpen ? (
        <OfferSearch
          search={search}
          isRotationExpired={rotationSync.isExpired}
          onOpenOffer={openOffer}
        />
      ) : (
        <>
          <TraderTabs traders={traders} selectedId={trader.id} onSelect={selectTrader} />
          <TraderOffers
            trader={trader}
            linkedOffer={linkedOffer?.trader === trader ? linkedOffer : undefined}
            selectedKind={selectedKind}
            rotationSync={rotationSync}
            onSelectKind={setSelectedKind}
            onOpenOffer={openOffer}
          />
        </>
      )}
      {sheet.offer && (
        <OfferSheet
          offer={sheet.offer}
          onOpenTrader={search.isOpen ? openTrader : undefined}
          isOpen={sheet.isOpen}
          onClose={() => setSheetState({ ...sheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}
