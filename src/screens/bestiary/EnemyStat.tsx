import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

type EnemyStatProps = {
  icon: IconName;
  color: ColorName;
  value: string;
  label: string;
  className?: string;
};

export function EnemyStat({ icon, color, value, label, className }: EnemyStatProps): ReactNode {
  return (
    <View accessible className={className}>
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} color={color} size={16} />
        <Text variant="row">{value}</Text>
      </View>
      <Text variant="secondary">{label}</Text>
    </View>
  );
}
