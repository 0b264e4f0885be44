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

export function unavailable(cause: unknown): DatabaseUnavailable {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new DatabaseUnavailable(message || code, { cause });
}

/** Socket errors have no SQLSTATE; classes 08 and 57P mean that the server is going away. */
export function asUnavailable(error: unknown): unknown {
  const code = sqlFailure(error)?.code;
  if (code && !/^(08|57P)/.test(code)) return error;
  return unavailable(error);
}
