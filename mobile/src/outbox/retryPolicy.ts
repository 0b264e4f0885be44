import type { Problem, ProblemCode } from '@outlet-link/domain';

import { isRefusal, NoAnswer, Superseded } from '@/api/errors';

import type { OutboxItem } from './writeKind';

/** After this many 5xx replies to one item, other documents may pass it. */
export const serverErrorsBeforePassing = 5;

const firstDelayMs = 1_000;
const longestDelayMs = 60_000;

export type Verdict =
  | { action: 'fail'; problem: Problem }
  | { action: 'pause' }
  | { action: 'retry'; serverError: boolean; notBeforeMs?: number };

/**
 * | What happened                        | The item                          |
 * | ------------------------------------ | --------------------------------- |
 * | The sign-in ended                    | Pauses until its author is back   |
 * | 403 `account_inactive`               | Pauses until the account works    |
 * | 401, even with a fresh token         | Is retried                        |
 * | Any other 4xx with our problem body  | Fails, with the server's reason   |
 * | No answer, 5xx, 408, 429, not our JSON | Is retried, honouring Retry-After |
 * | The phone could not store the reply  | Is retried; the server replays it |
 */
export function verdictOn(error: unknown): Verdict {
  if (error instanceof Superseded) return { action: 'pause' };
  if (isRefusal(error) && error.problem.status !== 401) {
    return error.problem.code === 'account_inactive'
      ? { action: 'pause' }
      : { action: 'fail', problem: error.problem };
  }
  if (!(error instanceof NoAnswer)) {
    return { action: 'retry', serverError: false };
  }
  return {
    action: 'retry',
    serverError: error.silence === 'server_error',
    notBeforeMs: error.retryAfterMs,
  };
}

const photoCodes: readonly string[] = [
  'too_large',
  'unsupported_media',
  'photo_missing',
] satisfies ProblemCode[];

/** The item could still go with another photo, or with none. An upload is always the first step. */
export function isPhotoRefused(item: OutboxItem): boolean {
  const { hasPhoto, problem, stuck, step } = item;
  if (!hasPhoto) return false;
  return problem ? photoCodes.includes(problem.code) : stuck && step === 0;
}

/** Doubles with each failure. The jitter keeps a chain's phones from all returning at once. */
export function backOffMs(failures: number): number {
  const ceiling = Math.min(firstDelayMs * 2 ** (failures - 1), longestDelayMs);
  return ceiling * (0.5 + Math.random() / 2);
}
