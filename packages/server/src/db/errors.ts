import { DrizzleQueryError } from 'drizzle-orm';

/** The database cannot be reached now; the same request may work later. */
export class DatabaseUnavailable extends Error {}

/** The driver's own error. Drizzle's wrapper spells out the query's values, so it is never logged. */
export const withoutQuery = (error: unknown): unknown =>
  error instanceof DrizzleQueryError ? error.cause : error;

export interface SqlFailure {
  /** The SQLSTATE, such as 23505 for a repeated unique value. */
  code: string;
  constraint?: string;
  message: string;
}

export function sqlFailure(error: unknown): SqlFailure | undefined {
  const cause = withoutQuery(error);
  return cause instanceof Error && 'severity' in cause
    ? (cause as Error & SqlFailure & { severity: unknown })
    : undefined;
}
