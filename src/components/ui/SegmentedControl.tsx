import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { SlidingIndicator } from './SlidingIndicator';
import { Text, TEXT_VARIANTS } from './Text';
import { Touchable } from './Touchable';

type Segment<Value> = { value: Value; label: string; detail?: string; detailColor?: ColorName };

type SegmentedControlProps<Value> = {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
};

/** The screen margins plus the padding of an enclosing card. */
const RESERVED_WIDTH = 64;
/** The space beside a label for its `detail` or its padding. */
const LABEL_MARGIN_EM = 2.5;

export function SegmentedControl<Value extends string | number>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const selectedIndex = segments.findIndex((segment) => segment.value === value);
  const { width } = useWindowDimensions();
  const widestEm = Math.max(
    ...segments.map(
      ({ label, detail }) => estimateTextWidth(label) + (detail ? LABEL_MARGIN_EM : 0),
    ),
  );
  // If equal segments would wrap a label, the text is smaller and each segment is sized by its label.
  const isCompact =
    widestEm * TEXT_VARIANTS.label.fontSize * segments.length > width - RESERVED_WIDTH;
  const variant = isCompact ? 'caption' : 'label';
  const getWeight = ({ label }: Segment<Value>): number =>
    isCompact ? estimateTextWidth(label) + LABEL_MARGIN_EM : 1;

  return (
    <View role="tablist" className="flex-row rounded-control bg-foreground/10 px-1">
      <View className="absolute inset-1">
        <SlidingIndicator
          selectedIndex={selectedIndex}
          segmentWeights={segments.map(getWeight)}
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
          className="min-h-11 justify-center py-1.5"
          style={{ flex: getWeight(segment) }}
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
