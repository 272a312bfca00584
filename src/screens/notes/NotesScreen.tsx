import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function NotesScreen(): ReactNode {
  return <Screen />;
}
