import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function NoteEditorScreen(): ReactNode {
  return <Screen />;
}
