import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';

import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type SwitchRowProps = {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** A labelled switch whose whole row is the touch target. */
export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TIMING_CONFIG) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="min-h-11 flex-row items-center gap-3 px-1"
    >
      <Text variant="label" className="flex-1">
        {label}
        {detail !== undefined && <Text variant="label" color="primary">{` ${detail}`}</Text>}
      </Text>
      <View
        className={`h-[30px] w-[50px] rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-selected'}`}
      >
        <Animated.View style={[{ width: 26 }, thumbStyle]}>
          <View className="h-[26px] w-[26px] rounded-full bg-foreground" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
