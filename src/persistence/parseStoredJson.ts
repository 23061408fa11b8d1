import type { z } from 'zod/v3';

/**
 * The stores use zod's version 3 API, because the keyboard evaluates them at its start: it has 10
 * modules, and the version 4 API has 97, most of them locales.
 */
export type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

/** Returns undefined if `json` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(
  json: string | undefined,
  schema: Schema<Value>,
): Value | undefined {
  if (json === undefined) return undefined;
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}
