import type { ReactNode } from 'react';

import type { StackScreenProps } from '@/types/navigation';

import { TraderBrowser } from './TraderBrowser';

export function TradersScreen({ route }: StackScreenProps<'Traders'>): ReactNode {
  const { traderId, offerId } = route.params ?? {};
  // The key resets the selection when a link changes the parameters of the open screen.
  return (
    <TraderBrowser
      key={`${traderId}/${offerId}`}
      linkedTraderId={traderId}
      linkedOfferId={offerId}
    />
  );
}
