import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TraderIdentity } from '@/types/trader';

import { Picture } from './ui/Picture';
import { Text } from './ui/Text';

type TraderPortraitProps = { trader: TraderIdentity; size?: number };

export function TraderPortrait({ trader, size = 40 }: TraderPortraitProps): ReactNode {
  const sizeStyle = { width: size, height: size };
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-warning/15"
      style={sizeStyle}
    >
      <Picture
        url={trader.portraitUrl}
        style={sizeStyle}
        fallback={
          <Text
            variant={size > 56 ? 'display' : 'heading'}
            color="warning"
            allowFontScaling={false}
          >
            {trader.name.charAt(0)}
          </Text>
        }
      />
    </View>
  );
}
