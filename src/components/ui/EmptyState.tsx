import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyState({
  icon,
  color = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const ringStyle = { backgroundColor: applyOpacity(color, 0.05) };
  return (
    <View className="items-center gap-2 px-5 py-8">
      <View className="mb-2 rounded-full p-4" style={ringStyle}>
        <View className="rounded-full p-3.5" style={ringStyle}>
          <View
            className="h-[100px] w-[100px] items-center justify-center rounded-full"
            style={ringStyle}
          >
            <Icon name={icon} color={color} size={48} />
          </View>
        </View>
      </View>
      <Text variant="title" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[320px] text-center">
        {message}
      </Text>
      {action && <Button size="small" className="mt-3" {...action} />}
    </View>
  );
}
