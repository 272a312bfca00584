import { Easing, type WithTimingConfig } from 'react-native-reanimated';

/** The default transition. Reanimated skips it when the system's Reduce Motion setting is on. */
export const TIMING_CONFIG = {
  duration: 250,
  easing: Easing.out(Easing.cubic),
} satisfies WithTimingConfig;
