import clamp from 'lodash/clamp';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALE } from '@/components/ui/Text';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** A taller panel overlaps the canvas instead of resizing it, so that no node moves between taps. */
const PANEL_HEIGHT = 102;

type SkillPanelLayoutProps = PropsWithChildren<{ panel: ReactNode }>;

/** Shows `panel` below the children: as a card, or across the whole width of a narrow screen. */
export function SkillPanelLayout({ panel, children }: SkillPanelLayoutProps): ReactNode {
  const isNarrow = useIsNarrow();
  const safeAreaInset = useSafeAreaInsets().bottom;
  const cardInset = useBottomInset();
  const minHeight = PANEL_HEIGHT * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return (
    <View
      className="flex-1"
      style={{ paddingBottom: minHeight + (isNarrow ? safeAreaInset : cardInset) }}
    >
      {children}
      <View
        className={`absolute bg-surface ${isNarrow ? 'inset-x-0 rounded-t-row' : 'inset-x-4 rounded-row border border-foreground/10'}`}
        style={isNarrow ? { bottom: 0, paddingBottom: safeAreaInset } : { bottom: cardInset }}
      >
        <View className="justify-center px-3.5 py-1.5" style={{ minHeight }}>
          {panel}
        </View>
      </View>
    </View>
  );
}
