import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { BackButton } from './BackButton';
import { FittedText } from './ui/FittedText';

/** A wider title uses a smaller type size, so that it fits between the buttons on a narrow phone. */
const MAX_LARGE_TITLE_WIDTH_EM = 9.5;

export type ScreenHeaderProps = {
  /** Without a title the header has no hairline. */
  title?: string;
  /** The default is Back on a stack screen, and nothing on a tab. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
};

export function ScreenHeader({ title, headerLeft, headerRight }: ScreenHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View
      testID="screen-header"
      className={`border-b ${title ? 'border-foreground/10' : 'border-transparent'}`}
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-[52px] flex-row items-center gap-1 px-2">
        <View className="min-w-11">{headerLeft ?? (!isTabScreen && <BackButton />)}</View>
        <View className="flex-1">
          {title !== undefined && (
            <FittedText
              role="heading"
              variant={estimateTextWidth(title) > MAX_LARGE_TITLE_WIDTH_EM ? 'heading' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.15}
              className="text-center"
            >
              {title}
            </FittedText>
          )}
        </View>
        <View className="min-w-11 flex-row justify-end">{headerRight}</View>
      </View>
    </View>
  );
}
