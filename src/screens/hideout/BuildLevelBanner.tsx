import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { HideoutLevel, HideoutStation } from '@/types/hideout';

import { BuildLevelButton } from './BuildLevelButton';

type BuildLevelBannerProps = { station: HideoutStation; level: HideoutLevel };

export function BuildLevelBanner({ station, level }: BuildLevelBannerProps): ReactNode {
  const { t } = useLocale();
  // The app does not know the player's coins, so a level that costs any is not called ready.
  const titleKey = level.coinCost === undefined ? 'hideout.build.ready' : 'hideout.level';

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 bg-primary/10 px-4 py-2.5">
      {/* Takes the spare width, so the button stretches only after it wraps. */}
      <View className="grow-[100] items-start">
        <Text variant="label" color="primary">
          {t(titleKey, { level: level.level })}
        </Text>
        {level.coinCost !== undefined && <CoinAmount amount={level.coinCost} />}
      </View>
      <BuildLevelButton station={station} level={level} />
    </View>
  );
}
