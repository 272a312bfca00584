import type { Point } from '@/types/geometry';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = {
  getNumber(min: number, max: number): number;
  pickValue<T>(values: readonly T[]): T;
  /** Returns a uniformly distributed position within `radius` of `center`. */
  getPosition(center: Point, radius: number): Point;
};

/** A Lehmer generator. The sample points and the tile renderer get equal layouts from equal seeds. */
export function createRandom(seed: string): Random {
  let state = [...seed].reduce((hash, letter) => (hash * 31 + letter.charCodeAt(0)) % MODULUS, 1);

  function getNumber(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  return {
    getNumber,
    pickValue(values) {
      const value = values[Math.floor(getNumber(0, values.length))];
      if (value === undefined) throw new Error('pickValue was called with no values');
      return value;
    },
    getPosition(center, radius) {
      const angle = getNumber(0, 2 * Math.PI);
      const distance = radius * Math.sqrt(getNumber(0, 1));
      return {
        x: Math.round(center.x + distance * Math.cos(angle)),
        y: Math.round(center.y + distance * Math.sin(angle)),
      };
    },
  };
}
