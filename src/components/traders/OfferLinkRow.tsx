import type { ReactNode } from 'react';

import { MINUTE_MS } from '@/constants/time';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { hasRotationEnded } from '@/domain/traders/rotation';
import { useNow } from '@/hooks/useNow';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { StaleOfferChip } from './StaleOfferChip';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type OfferLinkRowProps = {
  offer: ResolvedOffer;
  title: string;
  /** One line each; empty strings are omitted. */
  details: string[];
  leading: ReactNode;
  trailing?: ReactNode;
};

/** A `ListRow` that opens `offer` on the Traders screen. */
export function OfferLinkRow({ offer, details, ...rowProps }: OfferLinkRowProps): ReactNode {
  const openScreen = useOpenScreen();
  const isStale = hasRotationEnded(offer.trader, useNow(MINUTE_MS));
  return (
    <ListRow
      {...rowProps}
      subtitle={
        <>
          {details.filter(Boolean).map((detail) => (
            <Text key={detail} variant="secondary">
              {detail}
            </Text>
          ))}
          {isStale && <StaleOfferChip />}
        </>
      }
      onPress={() => openScreen('Traders', { traderId: offer.trader.id, offerId: offer.id })}
    />
  );
}
