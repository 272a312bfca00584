import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

export function AboutNotice(): ReactNode {
  const { t } = useLocale();
  const version = Constants.expoConfig?.version;
  return (
    <View className="gap-2 px-4 py-1">
      <Text variant="secondary" className="text-center">
        {t('settings.unofficialNotice')}
      </Text>
      {version !== undefined && (
        <Text variant="caption" color="muted" className="text-center">
          {t('settings.version', { version })}
        </Text>
      )}
    </View>
  );
}
