import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

export type SectionHeaderProps = {
  title: string;
  /** Accent text at the end of the header; a button when `onPressDetail` is given. */
  detail?: string;
  onPressDetail?(): void;
};

export function SectionHeader({ title, detail, onPressDetail }: SectionHeaderProps): ReactNode {
  const detailText = detail ? (
    <Text variant="label" color="primary" className="text-right">
      {detail}
    </Text>
  ) : null;
  return (
    <View className="min-h-11 flex-row items-center gap-3 px-1">
      <Text variant="section" role="heading" className="flex-1 py-2">
        {title}
      </Text>
      {detailText && onPressDetail ? (
        <Touchable onPress={() => onPressDetail()} className="min-h-11 max-w-[55%] justify-center">
          {detailText}
        </Touchable>
      ) : (
        detailText
      )}
    </View>
  );
}
