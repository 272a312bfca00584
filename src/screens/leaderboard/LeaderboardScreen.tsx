import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function LeaderboardScreen(): ReactNode {
  return <Screen />;
}
