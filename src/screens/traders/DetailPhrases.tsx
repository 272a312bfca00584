import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';

export type DetailPhrasesProps = {
  /** Empty entries are omitted. */
  phrases: (string | false)[];
  color?: ColorName;
};

/** Secondary text separated by middle dots, which wraps between phrases and not inside one. */
export function DetailPhrases({ phrases, color }: DetailPhrasesProps): ReactNode {
  const visiblePhrases = compact(phrases);
  if (visiblePhrases.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {visiblePhrases.map((phrase, index) => (
        <Text key={index} variant="secondary" color={color} className="shrink">
          {index < visiblePhrases.length - 1 ? `${phrase}\u00A0·` : phrase}
        </Text>
      ))}
    </View>
  );
}
