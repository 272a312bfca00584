import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SlidingIndicator } from '@/components/ui/SlidingIndicator';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { TabParams } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Home: 'view-grid-outline',
  Items: 'cube-outline',
  Keep: 'archive-outline',
  Quests: 'flag-variant-outline',
  Maps: 'map-outline',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height)}
      className={`absolute bottom-0 ${isNarrow ? 'inset-x-2' : 'inset-x-4'}`}
      style={{ paddingBottom: Math.max(insets.bottom, SPACING.blockGap) }}
    >
      <View
        className="rounded-full border border-foreground/5 bg-raised p-1"
        style={{ boxShadow: `0 48px 24px 40px ${COLORS.background}` }}
      >
        <View role="tablist" className="flex-row">
          <SlidingIndicator
            selectedIndex={state.index}
            segmentWeights={state.routes.map(() => 1)}
            borderRadius={28}
          />
          {state.routes.map((route, index) => {
            const name = route.name as keyof TabParams;
            const color = index === state.index ? 'primary' : 'foreground';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-label={t(`common.tabs.${name}`)}
                aria-selected={index === state.index}
                onPress={() => navigation.navigate(name)}
                className="h-14 flex-1 items-center justify-center gap-0.5"
              >
                <Icon name={TAB_ICONS[name]} color={color} size={24} />
                <Text variant="micro" color={color} numberOfLines={1} allowFontScaling={false}>
                  {t(`common.tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
