import type { ReactNode } from 'react';

import { GOAL_REFERENCE_KINDS } from '@/domain/goals/trackedGoals';
import { useCatalog } from '@/hooks/useCatalog';
import type { TrackedGoal } from '@/types/progress';

import { GOAL_STYLES } from './goalStyles';
import { ItemIcon } from '../items/ItemIcon';
import { IconTile } from '../ui/IconTile';

type GoalIconProps = { goal: TrackedGoal };

/** The picture of the item that `goal` produces, or else the glyph of its kind. */
export function GoalIcon({ goal: { kind, refId } }: GoalIconProps): ReactNode {
  const { itemsById } = useCatalog();
  return GOAL_REFERENCE_KINDS[kind] === 'item' ? (
    <ItemIcon item={itemsById.get(refId)} />
  ) : (
    <IconTile {...GOAL_STYLES[kind]} />
  );
}
