import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function QuestsScreen(): ReactNode {
  return <Screen />;
}
