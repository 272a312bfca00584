import type { ReactNode } from 'react';

export function AdSlot(): ReactNode {
  return null;
}
