import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function QuestDetailScreen(): ReactNode {
  return <Screen />;
}
