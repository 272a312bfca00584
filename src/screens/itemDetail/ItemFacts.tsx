import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { MentionLinks } from '@/components/MentionLinks';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import type { Item } from '@/types/item';

function Fact({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View accessible className="grow items-center px-1">
      {children}
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

type ItemFactsProps = { item: Item };

export function ItemFacts({
  item: { id, sellValue, weightKg, stackSize, description },
}: ItemFactsProps): ReactNode {
  const { t, formatNumber, localizeText } = useLocale();
  const recycleValue = useCatalog().recycleValuesById.get(id);
  const mentions = useProseMentions([description?.en], [id]);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-y-2 px-2 py-3">
        <Fact label={t('itemDetail.facts.sell')}>
          {sellValue === undefined ? (
            <Text variant="row" color="muted">
              {t('itemDetail.facts.unlisted')}
            </Text>
          ) : (
            <CoinAmount amount={sellValue} variant="row" />
          )}
        </Fact>
        {recycleValue !== undefined && (
          <Fact label={t('itemDetail.facts.recycle')}>
            <CoinAmount amount={recycleValue} variant="row" />
          </Fact>
        )}
        {weightKg !== undefined && (
          <Fact label={t('itemDetail.facts.weight')}>
            <Text variant="row">{t('common.weight', { weight: weightKg })}</Text>
          </Fact>
        )}
        {stackSize !== undefined && (
          <Fact label={t('itemDetail.facts.stack')}>
            <Text variant="row">{formatNumber(stackSize)}</Text>
          </Fact>
        )}
      </View>
      {description && (
        <View className="mx-4 border-t border-foreground/5 py-3">
          <Text variant="secondary">{localizeText(description)}</Text>
          <MentionLinks mentions={mentions} className="-mb-1 pt-1" />
        </View>
      )}
    </Card>
  );
}
