import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';

const MARKER_HEIGHT = 28;

type GateMarkerProps = {
  y: number;
  minBranchPoints: number;
  isOpen: boolean;
  color: ColorName;
};

/** Hidden from screen readers: a refused tap announces the gate. */
export function GateMarker({ y, minBranchPoints, isOpen, color }: GateMarkerProps): ReactNode {
  const { formatNumber } = useLocale();
  const markerColor = isOpen ? color : 'muted';
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute left-[2%] w-[6%] items-center"
      style={{ top: y - MARKER_HEIGHT / 2 }}
    >
      <Icon name={isOpen ? 'lock-open-variant' : 'lock'} color={markerColor} size={13} />
      <Text variant="micro" color={markerColor} allowFontScaling={false}>
        {formatNumber(minBranchPoints)}
      </Text>
    </View>
  );
}
