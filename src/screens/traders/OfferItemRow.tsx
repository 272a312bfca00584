import type { ReactNode } from 'react';

import { OfferItemIcon } from '@/components/traders/OfferItemIcon';
import { ListRow } from '@/components/ui/ListRow';
import type { ResolvedOfferItem } from '@/domain/traders/offerIndex';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatOfferItem } from '@/i18n/offerText';

type OfferItemRowProps = { offerItem: ResolvedOfferItem; subtitle: ReactNode; trailing: ReactNode };

/** A `ListRow` for one side of an offer. It opens the item if the catalog has it. */
export function OfferItemRow({ offerItem, ...rowProps }: OfferItemRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { item } = offerItem;
  return (
    <ListRow
      {...rowProps}
      title={formatOfferItem(offerItem, locale)}
      leading={<OfferItemIcon offerItem={offerItem} size={44} />}
      onPress={item && (() => openScreen('ItemDetail', { itemId: item.id }))}
    />
  );
}
