import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { estimateWordWidth } from '@/utils/estimateWordWidth';

import { Text, type TextVariant } from './Text';

/** The screen margins plus the picture beside the headline. */
const RESERVED_WIDTH = 156;

const SIZES: { variant: TextVariant; fontSize: number; maxTextLength: number }[] = [
  { variant: 'display', fontSize: 26, maxTextLength: 32 },
  { variant: 'title', fontSize: 22, maxTextLength: 44 },
];

type HeadlineProps = { text: string };

/** The name on a detail screen, in the largest size at which its longest word fits on a line. */
export function Headline({ text }: HeadlineProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const maxFontSize = (width - RESERVED_WIDTH) / (estimateWordWidth(text) * fontScale);
  const size = SIZES.find(
    ({ fontSize, maxTextLength }) => fontSize <= maxFontSize && text.length <= maxTextLength,
  );
  return (
    <Text role="heading" variant={size?.variant ?? 'heading'}>
      {text}
    </Text>
  );
}
