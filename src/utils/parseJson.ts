import type * as z from 'zod';

/** Returns `json` parsed with `schema`, or `undefined` when it is absent, malformed or invalid. */
export function parseJson<T>(json: string | null, schema: z.ZodType<T>): T | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
