import * as z from 'zod';

/** Android stores a larger value without an error, but can never read it back. */
const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export type ValueFormat<T> = {
  /** Part of the storage key, so it cannot change after a release. */
  name: string;
  schema: z.ZodType<T>;
  /** `migrations[0]` converts a value of version 1 to version 2, and so on. */
  migrations?: ((value: unknown) => unknown)[];
};

type DecodeResult<T> = { value: T } | { fault: 'invalidValue' | 'newerVersion' };

function getCurrentVersion({ migrations = [] }: ValueFormat<unknown>): number {
  return migrations.length + 1;
}

/** Throws when the result exceeds `MAX_VALUE_BYTES`. */
export function encodeValue<T>(value: T, format: ValueFormat<T>): string {
  const json = JSON.stringify({ version: getCurrentVersion(format), value });
  const canExceedLimit = json.length * MAX_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (canExceedLimit && new TextEncoder().encode(json).length > MAX_VALUE_BYTES) {
    throw new Error(`A value of "${format.name}" exceeds ${MAX_VALUE_BYTES} bytes`);
  }
  return json;
}

/** Parses `json`, migrates it to the current version of `format` and validates it. */
export function decodeValue<T>(json: string, format: ValueFormat<T>): DecodeResult<T> {
  try {
    const { version, value } = envelopeSchema.parse(JSON.parse(json));
    if (version > getCurrentVersion(format)) return { fault: 'newerVersion' };
    const migrations = format.migrations?.slice(version - 1) ?? [];
    const migratedValue = migrations.reduce((current, migrate) => migrate(current), value);
    return { value: format.schema.parse(migratedValue) };
  } catch {
    return { fault: 'invalidValue' };
  }
}
