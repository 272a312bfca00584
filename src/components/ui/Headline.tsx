import type { ReactNode } from 'react';

import { FittedText } from './FittedText';
import type { TextVariant } from './Text';

const SIZES: { variant: TextVariant; maxTextLength: number }[] = [
  { variant: 'display', maxTextLength: 32 },
  { variant: 'title', maxTextLength: 44 },
];

type HeadlineProps = { text: string };

/** The name on a detail screen. A longer name uses a smaller type size. */
export function Headline({ text }: HeadlineProps): ReactNode {
  const size = SIZES.find(({ maxTextLength }) => text.length <= maxTextLength);
  return (
    <FittedText role="heading" variant={size?.variant ?? 'heading'}>
      {text}
    </FittedText>
  );
}
