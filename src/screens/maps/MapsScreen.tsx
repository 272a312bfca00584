import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function MapsScreen(): ReactNode {
  return <Screen />;
}
