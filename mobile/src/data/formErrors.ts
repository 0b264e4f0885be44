import type { z } from 'zod';

/** Lets formik check a form with the schema that the server uses. Each field gets its first issue. */
export function validateWith(schema: z.ZodType) {
  return (values: unknown): Record<string, string> => {
    const issues = schema.safeParse(values).error?.issues ?? [];
    return Object.fromEntries(
      [...issues].reverse().map(issue => [issue.path.join('.'), issue.message]),
    );
  };
}
