import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function TrialsScreen(): ReactNode {
  return <Screen />;
}
