/** Design tokens. The Tailwind config reads this file, so each colour is also a class (`bg-surface`). */
export const COLORS = {
  background: '#000000',
  surface: '#141414',
  raised: '#1A1A1A',
  /** White at 10% over `surface`, as an opaque colour. */
  control: '#2B2B2B',
  selected: '#484848',
  foreground: '#FFFFFF',
  muted: '#9A9A9A',
  primary: '#00D560',
  warning: '#F0B100',
  info: '#51A2FF',
  error: '#FF6367',
  planner: '#C98BFF',
  common: '#A3A3A3',
  uncommon: '#4CC77A',
  rare: '#35B6F5',
  epic: '#E765BE',
  legendary: '#FFC93C',
} as const;

export type ColorName = keyof typeof COLORS;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const RADII = { card: 24, row: 20, control: 16 } as const;

export const SPACING = { screenMargin: 16, blockGap: 12, rowGap: 8 } as const;

/** Returns the theme colour `colorName` as `#RRGGBBAA`, with `opacity` from 0 to 1. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${COLORS[colorName]}${alpha.toString(16).padStart(2, '0')}`;
}
