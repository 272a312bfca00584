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
      className="flex-row items-center gap-3 pb-3 pl-3.5 pr-2.5 pt-1.5"
    >
      <IconTile icon="star-four-points" color="primary" size={36} />
      <View className="flex-1">
        <Text variant="label">{t('purchase.ad.title')}</Text>
        <Text variant="secondary">{t('purchase.subtitle')}</Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}
