import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function DependencyGraphScreen(): ReactNode {
  return <Screen />;
}
