import type { ReactNode } from 'react';
import { View } from 'react-native';

export function RowSeparator(): ReactNode {
  return <View className="h-2" />;
}
