import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function HideoutScreen(): ReactNode {
  return <Screen />;
}
