import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactNode {
  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" color="error" size={16} />
      <Text variant="secondary" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
