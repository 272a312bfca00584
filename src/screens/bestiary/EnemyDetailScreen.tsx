import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function EnemyDetailScreen(): ReactNode {
  return <Screen />;
}
