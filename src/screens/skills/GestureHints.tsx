import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';

const HINTS = [
  { key: 'tap', icon: 'gesture-tap' },
  { key: 'longPress', icon: 'gesture-tap-hold' },
  { key: 'gate', icon: 'lock' },
] as const;

export function GestureHints(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-2">
      {HINTS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-2.5">
          <Icon name={icon} color="muted" size={18} />
          <Text variant="secondary" color="foreground" className="flex-1">
            {t(`skills.hints.${key}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
