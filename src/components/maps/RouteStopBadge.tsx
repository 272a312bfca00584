import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROUTE_STOP_SIZE } from '@/domain/maps/markerSizes';

import { Text } from '../ui/Text';

type RouteStopBadgeProps = { stopNumber: number; isExtract: boolean };

export function RouteStopBadge({ stopNumber, isExtract }: RouteStopBadgeProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full border-2 border-background ${isExtract ? 'bg-primary' : 'bg-foreground'}`}
      style={{ width: ROUTE_STOP_SIZE, height: ROUTE_STOP_SIZE }}
    >
      <Text variant="label" color="background" isNumeric allowFontScaling={false}>
        {stopNumber}
      </Text>
    </View>
  );
}
