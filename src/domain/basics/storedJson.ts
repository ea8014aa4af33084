import type { z } from 'zod';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Undefined when the text is damaged. */
export function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  const value = parseJson(text);
  return value === undefined ? undefined : schema.safeParse(value).data;
}

/** A string, a flat object, an empty list or a plain value, which must not have been cut short. */
const SIMPLE_VALUE = /("(?:[^"\\]|\\.)*"|\{[^{}]*\}|\[\]|[\w.+-]+)(?=[,}])/.source;

/** The fields of a stored object that are still good, even if its text is no longer JSON. */
export function soundFields<Schema extends z.ZodObject>(
  schema: Schema,
  text: string,
): Partial<z.infer<Schema>> {
  const whole = parseJson(text) as Record<string, unknown> | null | undefined;
  const fields = Object.entries<z.ZodType>(schema.shape).flatMap(([name, field]) => {
    const value = whole
      ? whole[name]
      : parseJson(new RegExp(`"${name}":${SIMPLE_VALUE}`).exec(text)?.[1] ?? '');
    const parsed = field.safeParse(value);
    return value !== undefined && parsed.success ? [[name, parsed.data]] : [];
  });
  return Object.fromEntries(fields);
}
