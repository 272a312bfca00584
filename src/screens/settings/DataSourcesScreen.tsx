import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function DataSourcesScreen(): ReactNode {
  return <Screen />;
}
