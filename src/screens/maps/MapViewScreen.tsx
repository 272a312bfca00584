import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function MapViewScreen(): ReactNode {
  return <Screen />;
}
