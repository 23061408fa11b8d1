import type { z } from 'zod';

/** Returns undefined if `json` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(
  json: string | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  if (json === undefined) return undefined;
  try {
    return schema.safeParse(JSON.parse(json)).data;
  } catch {
    return undefined;
  }
}
