import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  hero: { fontSize: 32, classes: 'font-bold leading-[38px]', color: 'foreground' },
  display: {
    fontSize: 26,
    classes: 'font-bold leading-[30px] tracking-[-0.5px]',
    color: 'foreground',
  },
  title: {
    fontSize: 22,
    classes: 'font-bold leading-[27px] tracking-[-0.3px]',
    color: 'foreground',
  },
  heading: { fontSize: 18, classes: 'font-bold leading-[23px]', color: 'foreground' },
  row: {
    fontSize: 16,
    classes: 'font-semibold leading-[20px] tracking-[-0.1px]',
    color: 'foreground',
  },
  body: { fontSize: 15, classes: 'font-regular leading-[22px]', color: 'foreground' },
  label: { fontSize: 14, classes: 'font-semibold leading-[18px]', color: 'foreground' },
  secondary: {
    fontSize: 13,
    classes: 'font-medium leading-[18px] tracking-[-0.1px]',
    color: 'muted',
  },
  caption: { fontSize: 12, classes: 'font-semibold leading-[16px]', color: 'foreground' },
  micro: { fontSize: 11, classes: 'font-semibold leading-[13px]', color: 'foreground' },
  section: {
    fontSize: 12,
    classes: 'font-semibold uppercase leading-[16px] tracking-[0.8px]',
    color: 'muted',
  },
} satisfies Record<string, { fontSize: number; classes: string; color: ColorName }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures, so that the width does not change with the digits. */
  isNumeric?: boolean;
};

export function Text({
  variant = 'body',
  color,
  isNumeric,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const { fontSize, classes, color: defaultColor } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${classes} ${className}`}
      style={[
        { fontSize, color: COLORS[color ?? defaultColor] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
