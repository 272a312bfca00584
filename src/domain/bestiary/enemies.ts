import { type Boss, type Enemy, TOUGHNESS_LEVELS } from '@/types/enemy';

export function isBoss(enemy: Enemy): enemy is Boss {
  return enemy.strategy !== undefined;
}

function getToughnessIndex({ toughness }: Enemy): number {
  return toughness ? TOUGHNESS_LEVELS.indexOf(toughness) : -1;
}

/** Orders enemies by descending toughness, with unknown toughness last. */
export function compareToughness(left: Enemy, right: Enemy): number {
  return getToughnessIndex(right) - getToughnessIndex(left);
}
