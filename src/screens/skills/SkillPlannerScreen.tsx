import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';

export function SkillPlannerScreen(): ReactNode {
  return <Screen />;
}
