import cloneDeep from 'lodash/cloneDeep';
import get from 'lodash/get';
import has from 'lodash/has';
import set from 'lodash/set';

import { WIRE_BODIES, type WireBodies } from './endpoints';

/** `path` starts with an endpoint name. A `value` of `undefined` removes the field. */
export type Mutation = { path: string[]; value: unknown };

const REPLACEMENT_VALUES = [undefined, null, '', 'constructor', 0, -1.5, true, [], {}];

/** Returns the path of every field and array element below `value`, parents first. */
export function listFieldPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Every field of every body, removed, null and of each other JSON type. */
export const MUTATIONS: Mutation[] = listFieldPaths(WIRE_BODIES).flatMap((path) =>
  REPLACEMENT_VALUES.map((value) => ({ path, value })),
);

export function applyMutation(bodies: WireBodies, { path, value }: Mutation): WireBodies {
  if (!has(bodies, path)) return bodies;
  const mutatedBodies = { ...bodies, [path[0]]: cloneDeep(bodies[path[0]]) };
  const parent = get(mutatedBodies, path.slice(0, -1));
  if (value === undefined && Array.isArray(parent)) parent.splice(Number(path.at(-1)), 1);
  else set(mutatedBodies, path, value);
  return mutatedBodies;
}
