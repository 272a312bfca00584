import type { Trader } from '@/types/trader';

/** Returns true once the rotation of `trader` has ended, so that its offers are stale. */
export function hasRotationEnded({ rotationEndsAt }: Trader, nowMs: number): boolean {
  return rotationEndsAt !== undefined && Date.parse(rotationEndsAt) <= nowMs;
}

export function findRotatingTrader(traders: readonly Trader[]): Trader | undefined {
  return traders.find(({ isRotating }) => isRotating);
}
