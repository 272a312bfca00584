import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text, type TextVariant } from './Text';

/** The screen margins plus the picture beside the headline. */
const RESERVED_WIDTH = 152;
const MAX_LINE_COUNT = 2.5;

const SIZES: { variant: TextVariant; averageCharacterWidth: number }[] = [
  { variant: 'display', averageCharacterWidth: 16 },
  { variant: 'title', averageCharacterWidth: 13.5 },
];

type HeadlineProps = { text: string };

/** The name on a detail screen, in the largest size at which its longest word fits on a line. */
export function Headline({ text }: HeadlineProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const lineLength = Math.max(
    text.length / MAX_LINE_COUNT,
    ...text.split(/[\s-]/).map((word) => word.length),
  );
  const size = SIZES.find(
    ({ averageCharacterWidth }) =>
      lineLength * averageCharacterWidth * fontScale <= width - RESERVED_WIDTH,
  );
  return (
    <Text role="heading" variant={size?.variant ?? 'heading'}>
      {text}
    </Text>
  );
}
