import { type Boss, type Enemy, TOUGHNESS_LEVELS } from '@/types/enemy';

export function isBoss(enemy: Enemy): enemy is Boss {
  return enemy.strategy !== undefined;
}

export function getToughnessIndex({ toughness }: Enemy): number | undefined {
  return toughness && TOUGHNESS_LEVELS.indexOf(toughness);
}

/** Orders enemies by descending toughness, with unknown toughness last. */
export function compareToughness(left: Enemy, right: Enemy): number {
  return (getToughnessIndex(right) ?? -1) - (getToughnessIndex(left) ?? -1);
}
