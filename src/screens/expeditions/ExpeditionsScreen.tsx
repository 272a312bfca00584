import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ExpeditionsScreen(): ReactNode {
  return <Screen />;
}
