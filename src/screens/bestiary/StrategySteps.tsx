import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MentionLinks } from '@/components/MentionLinks';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import { getLocale } from '@/i18n/locale';
import type { BossStrategy } from '@/types/enemy';

import { GearTile } from './GearTile';

function listEnglishAdvice({ phases, tips }: BossStrategy): string[] {
  const { translateTerm } = getLocale('en');
  return [...phases, ...tips].map((term) => translateTerm('bestiary.advice', term));
}

type StrategyStepsProps = { strategy: BossStrategy };

/** The phases, tips and gear of a boss. It belongs inside a `Card`. */
export function StrategySteps({ strategy }: StrategyStepsProps): ReactNode {
  const { t, formatNumber, translateTerm } = useLocale();
  const { itemsById } = useCatalog();
  const gearItems = strategy.gearItemIds.flatMap((itemId) => itemsById.get(itemId) ?? []);
  const mentions = useProseMentions(listEnglishAdvice(strategy), strategy.gearItemIds);
  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="section">{t('bestiary.strategy.phases')}</Text>
        <Text variant="secondary">{t('bestiary.strategy.patch', { patch: strategy.patch })}</Text>
      </View>
      {strategy.phases.map((phase, index) => (
        <View key={phase} accessible className="flex-row gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-control">
            <Text variant="label" allowFontScaling={false}>
              {formatNumber(index + 1)}
            </Text>
          </View>
          <Text className="flex-1 pt-[3px]">{translateTerm('bestiary.advice', phase)}</Text>
        </View>
      ))}
      <Text variant="section" className="mt-1">
        {t('bestiary.strategy.tips')}
      </Text>
      {strategy.tips.map((tip) => (
        <View key={tip} className="flex-row gap-3">
          <View className="w-7 items-center">
            <Icon name="lightbulb-on-outline" color="warning" />
          </View>
          <Text className="flex-1">{translateTerm('bestiary.advice', tip)}</Text>
        </View>
      ))}
      <MentionLinks mentions={mentions} className="-my-1 pl-10" />
      {gearItems.length > 0 && (
        <>
          <Text variant="section" className="mt-1">
            {t('bestiary.strategy.gear')}
          </Text>
          <View className="-mx-2.5 flex-row flex-wrap gap-y-3">
            {gearItems.map((item) => (
              <GearTile key={item.id} item={item} />
            ))}
          </View>
        </>
      )}
    </View>
  );
}
