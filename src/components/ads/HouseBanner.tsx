import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

/** The app's own ad, for ad removal. It opens the purchase in Settings. */
export function HouseBanner(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      onPress={() => openScreen('Settings')}
      className="flex-row items-center gap-3 px-3.5 pb-3 pt-1.5"
    >
      <IconTile icon="star-four-points" color="primary" size={36} />
      <View className="flex-1">
        <View className="flex-row items-center gap-0.5">
          <Text variant="label" className="shrink">
            {t('purchase.ad.title')}
          </Text>
          <Icon name="chevron-right" color="primary" size={18} />
        </View>
        <Text variant="secondary">{t('purchase.subtitle')}</Text>
      </View>
    </Touchable>
  );
}
