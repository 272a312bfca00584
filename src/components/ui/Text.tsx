import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, COLORS, FONT_FAMILIES } from '@/constants/theme';

export const MAX_FONT_SCALE = 1.5;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

// Style sheets instead of classes, which would be resolved again for every text in a list.
export const TEXT_VARIANTS = StyleSheet.create({
  hero: { fontFamily: bold, fontSize: 32, lineHeight: 38 },
  display: { fontFamily: bold, fontSize: 26, lineHeight: 30, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 23 },
  row: { fontFamily: semibold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  caption: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 13, letterSpacing: -0.2 },
  section: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;

const MUTED_VARIANTS: readonly TextVariant[] = ['secondary', 'section'];
const COLOR_STYLES = StyleSheet.create(mapValues(COLORS, (color) => ({ color })));
const FIGURE_STYLES = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });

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
  style,
  ...props
}: TextProps): ReactNode {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'muted' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        COLOR_STYLES[color ?? defaultColor],
        isNumeric && FIGURE_STYLES.tabular,
        style,
      ]}
      {...props}
    />
  );
}
