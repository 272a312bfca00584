import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function BestiaryScreen(): ReactNode {
  return <Screen />;
}
