import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function GunBuilderScreen(): ReactNode {
  return <Screen />;
}
