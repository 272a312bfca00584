import isString from 'lodash/isString';
import { Children, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { estimateWordWidth } from '@/utils/estimateWordWidth';

import { MAX_FONT_SCALE, Text, TEXT_VARIANTS, type TextProps } from './Text';

const MIN_FONT_SIZE = 11;

type FittedTextProps = Omit<TextProps, 'style' | 'onLayout'>;

/**
 * Text whose font shrinks until its longest word fits on a line, instead of breaking inside the word.
 * Its width must not depend on its content: stretch it in a column, or give it `flex-1` in a row.
 */
export function FittedText({ variant = 'body', ...props }: FittedTextProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);

  const appliedScale = Math.min(fontScale, props.maxFontSizeMultiplier ?? MAX_FONT_SCALE);
  const text = Children.toArray(props.children).filter(isString).join('');
  const fittingSize = Math.floor(width / (estimateWordWidth(text) * appliedScale));
  const isShrunk = fittingSize < TEXT_VARIANTS[variant].fontSize;
  const style = isShrunk ? { fontSize: Math.max(fittingSize, MIN_FONT_SIZE) } : undefined;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can report a zero width.
    if (layout.width > 0) setWidth(layout.width);
  }

  return <Text variant={variant} style={style} onLayout={handleLayout} {...props} />;
}
