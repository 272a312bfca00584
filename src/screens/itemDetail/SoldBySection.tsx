import type { ReactNode } from 'react';

import { ItemOfferRow } from '@/components/traders/ItemOfferRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useItemOffers } from '@/hooks/useItemOffers';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

type SoldBySectionProps = { item: Item };

export function SoldBySection({ item }: SoldBySectionProps): ReactNode {
  const { t } = useLocale();
  const offers = useItemOffers(item.id);
  if (offers.length === 0) return null;
  return (
    <Section title={t('traders.soldBy')}>
      <ListGroup>
        {offers.map((offer) => (
          <ItemOfferRow key={offer.key} offer={offer} />
        ))}
      </ListGroup>
    </Section>
  );
}
