import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CoveredShortfall } from '@/domain/keep/scrapAdvice';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

type CoveredShortfallRowProps = { shortfall: CoveredShortfall };

/** A needed material that recycling an item yields. It opens the material. */
export function CoveredShortfallRow({
  shortfall: { material, coveredQuantity, remainingDemand },
}: CoveredShortfallRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      role="link"
      onPress={() => openScreen('ItemDetail', { itemId: material.id })}
      className="mx-2.5 min-h-11 flex-row items-center gap-2 border-t border-foreground/5 py-2"
    >
      <Icon name="subdirectory-arrow-right" color="info" size={18} />
      <ItemIcon item={material} size={24} />
      <Text variant="secondary" color="foreground" className="flex-1">
        {t('keep.adviceYield', {
          covered: coveredQuantity,
          needed: remainingDemand,
          item: localizeText(material.name),
        })}
      </Text>
    </Touchable>
  );
}
