import type { ReactNode } from 'react';

import { TraderPortrait } from '@/components/TraderPortrait';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { BarterUse } from '@/domain/items/barterUses';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

type BarterUseRowProps = { barterUse: BarterUse };

export function BarterUseRow({
  barterUse: { trader, offer, quantity },
}: BarterUseRowProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      title={offer.rewardItems[0]?.englishName ?? trader.name}
      subtitle={t('itemDetail.relations.barter', { trader: trader.name })}
      leading={<TraderPortrait trader={trader} />}
      trailing={
        <Text variant="row" isNumeric>
          ×{formatNumber(quantity)}
        </Text>
      }
      onPress={() => openScreen('Traders', { traderId: trader.id, offerId: offer.id })}
    />
  );
}
