import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function TradersScreen(): ReactNode {
  return <Screen />;
}
