import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Segment<Value> = { value: Value; label: string; detail?: string; detailColor?: ColorName };

type SegmentedControlProps<Value> = {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

/** Segments are equally wide, so beyond this length of longest label × segment count the text shrinks. */
const MAX_REGULAR_CHARACTER_COUNT = 30;

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const characterCount = Math.max(...segments.map(({ label }) => label.length)) * segments.length;
  const variant = characterCount > MAX_REGULAR_CHARACTER_COUNT ? 'caption' : 'label';
  return (
    <View role="tablist" className="flex-row rounded-control bg-foreground/10 px-1">
      <View className="absolute inset-1">
        <SlidingIndicator
          selectedIndex={selectedIndex}
          segmentCount={segments.length}
          borderRadius={12}
        />
      </View>
      {segments.map((segment) => (
        <Touchable
          key={segment.value}
          role="tab"
          aria-label={segment.detail ? `${segment.label} ${segment.detail}` : segment.label}
          aria-selected={segment.value === value}
          onPress={() => onChange(segment.value)}
          className="min-h-11 flex-1 justify-center py-1.5"
        >
          <Text variant={variant} maxFontSizeMultiplier={1.15} className="text-center">
            {segment.label}
            {segment.detail !== undefined && (
              <Text
                variant={variant}
                maxFontSizeMultiplier={1.15}
                color={segment.detailColor ?? 'primary'}
              >
                {` ${segment.detail}`}
              </Text>
            )}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
