import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function FarmingGuideScreen(): ReactNode {
  return <Screen />;
}
