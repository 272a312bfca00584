import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function ExpeditionEditorScreen(): ReactNode {
  return <Screen />;
}
