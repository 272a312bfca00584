import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function FarmingScreen(): ReactNode {
  return <Screen />;
}
