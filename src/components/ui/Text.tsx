import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

const VARIANTS = {
  hero: { classes: 'font-bold text-[32px] leading-[38px]', color: 'foreground' },
  display: {
    classes: 'font-bold text-[26px] leading-[30px] tracking-[-0.5px]',
    color: 'foreground',
  },
  title: { classes: 'font-bold text-[22px] leading-[27px] tracking-[-0.3px]', color: 'foreground' },
  heading: { classes: 'font-bold text-[18px] leading-[23px]', color: 'foreground' },
  row: {
    classes: 'font-semibold text-[16px] leading-[20px] tracking-[-0.1px]',
    color: 'foreground',
  },
  body: { classes: 'font-regular text-[15px] leading-[22px]', color: 'foreground' },
  label: { classes: 'font-semibold text-[14px] leading-[18px]', color: 'foreground' },
  secondary: {
    classes: 'font-medium text-[13px] leading-[18px] tracking-[-0.1px]',
    color: 'muted',
  },
  caption: { classes: 'font-semibold text-[12px] leading-[16px]', color: 'foreground' },
  micro: { classes: 'font-semibold text-[11px] leading-[13px]', color: 'foreground' },
  section: {
    classes: 'font-semibold text-[12px] uppercase leading-[16px] tracking-[0.8px]',
    color: 'muted',
  },
} satisfies Record<string, { classes: string; color: ColorName }>;

export type TextVariant = keyof typeof VARIANTS;

type TextProps = NativeTextProps & {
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
  const { classes, color: defaultColor } = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={1.5}
      className={`${classes} ${className}`}
      style={[
        { color: COLORS[color ?? defaultColor] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
