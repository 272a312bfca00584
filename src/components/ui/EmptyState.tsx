import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** In a shorter window the illustration is half the size, so that the action stays in view. */
const MIN_REGULAR_HEIGHT = 700;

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
  const isShort = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const ringClasses = `rounded-full ${isShort ? 'p-1.5' : 'p-4'}`;
  const ringStyle = { backgroundColor: applyOpacity(color, 0.05) };
  return (
    <View className={`items-center gap-2 px-5 ${isShort ? 'py-2' : 'py-8'}`}>
      <View className={`mb-2 ${ringClasses}`} style={ringStyle}>
        <View className={ringClasses} style={ringStyle}>
          <View
            className={`items-center justify-center rounded-full ${isShort ? 'h-14 w-14' : 'h-24 w-24'}`}
            style={ringStyle}
          >
            <Icon name={icon} color={color} size={isShort ? 30 : 48} />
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
