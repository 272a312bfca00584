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
  const phraseTexts = compact(phrases).map((phrase, index) => (
    <Text key={index} variant="secondary" color={color} className="shrink">
      {phrase}
    </Text>
  ));
  if (phraseTexts.length <= 1) return phraseTexts;
  // Each phrase follows a dot. The negative margin clips the dot at the start of each line.
  return (
    <View className="overflow-hidden">
      <View className="-ml-2.5 flex-row flex-wrap">
        {phraseTexts.map((phraseText) => (
          <View key={phraseText.key} className="max-w-full flex-row">
            <Text
              aria-hidden
              variant="secondary"
              color={color}
              className="w-2.5 shrink-0 text-center"
            >
              ·
            </Text>
            {phraseText}
          </View>
        ))}
      </View>
    </View>
  );
}
