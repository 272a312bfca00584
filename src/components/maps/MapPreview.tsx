import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/types/geometry';

import { MapPreviewContent, type MapPreviewContentProps } from './MapPreviewContent';

type MapPreviewProps = Omit<MapPreviewContentProps, 'size'> & {
  /** Must give the preview a height. */
  className: string;
};

/** A static, decorative picture of a part of a map, optionally with a route. */
export function MapPreview({ className, ...contentProps }: MapPreviewProps): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      aria-hidden
      testID="map-preview"
      className={`pointer-events-none overflow-hidden bg-raised ${className}`}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers can report a zero size.
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && <MapPreviewContent size={size} {...contentProps} />}
    </View>
  );
}
