import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { Size } from '@/types/geometry';

/** Drawn at this size and then scaled up, because a phone rasterizes an SVG at its layout size. */
const SIDE = 200;
/** Extends the fade past the image, so that its antialiased border exposes no tile. */
const OVERSIZE_FACTOR = 1.01;
const FADE_FRACTION = 0.07;

type EdgeFadeProps = { size: Size };

/** Blends the edges of a map image of `size` into the background. */
export function EdgeFade({ size: { width, height } }: EdgeFadeProps): ReactNode {
  const gradientId = useId();
  const rectProps = { width: SIDE, height: SIDE, fill: `url(#${gradientId})` };
  return (
    <View
      aria-hidden
      className="absolute"
      style={{
        left: (width - SIDE) / 2,
        top: (height - SIDE) / 2,
        transform: [
          { scaleX: (OVERSIZE_FACTOR * width) / SIDE },
          { scaleY: (OVERSIZE_FACTOR * height) / SIDE },
        ],
      }}
    >
      <Svg width={SIDE} height={SIDE}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={OVERSIZE_FACTOR - 1} stopColor={COLORS.background} />
            <Stop offset={FADE_FRACTION} stopColor={COLORS.background} stopOpacity={0} />
            <Stop offset={1 - FADE_FRACTION} stopColor={COLORS.background} stopOpacity={0} />
            <Stop offset={2 - OVERSIZE_FACTOR} stopColor={COLORS.background} />
          </LinearGradient>
        </Defs>
        <Rect {...rectProps} />
        <Rect {...rectProps} transform={`rotate(90 ${SIDE / 2} ${SIDE / 2})`} />
      </Svg>
    </View>
  );
}
