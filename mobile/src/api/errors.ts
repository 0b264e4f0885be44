import type { Problem, ProblemCode } from '@outlet-link/domain';

import { i18n } from '@/i18n';

// Each message here is fit to show to the user.

/** Our server understood the request and said no. */
export class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail);
  }
}

export function isRefusal(
  error: unknown,
  ...codes: ProblemCode[]
): error is Refusal {
  return (
    error instanceof Refusal &&
    (codes.length === 0 || codes.includes(error.problem.code as ProblemCode))
  );
}

/**
 * - `unreachable`: no reply, or one that is not ours, such as a Wi-Fi login page.
 * - `server_error`: a 5xx from our server or a proxy before it, or that proxy's 413.
 * - `busy`: a 408 or 429.
 */
export type Silence = 'unreachable' | 'server_error' | 'busy';

/** Nothing was decided as far as we know. The request may or may not have taken effect. */
export class NoAnswer extends Error {
  constructor(
    readonly silence: Silence,
    /** For the log. */
    readonly technical: string,
    readonly retryAfterMs?: number,
  ) {
    super(i18n.t(`errors.${silence}`));
  }
}

/** The sign-in, role or workplace that made the request is over, so its reply is dropped. */
export class Superseded extends Error {
  constructor() {
    super(i18n.t('errors.superseded'));
  }
}

/** What the log says of a failure. */
export function technicalCause(error: unknown): string {
  if (isRefusal(error)) return error.problem.code;
  if (error instanceof NoAnswer) return error.technical;
  return String((error as Error).cause ?? error);
}
