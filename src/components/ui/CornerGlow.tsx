import type { ReactNode } from 'react';

import { Glow } from './Glow';

/** The accent gradient in the top left corner of a featured card. */
export function CornerGlow(): ReactNode {
  return <Glow color="primary" centerX={0} centerY={0} radius={110} opacity={0.22} />;
}
