import type { ProblemCode, ProblemExtras } from '@outlet-link/domain';

/** Thrown to answer with a problem body. `detail` is a sentence fit to show to the user. */
export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extras: ProblemExtras & { retryAfterSeconds?: number } = {},
  ) {
    super(detail);
  }
}

/** Also the answer for a document that exists but is someone else's. */
export const notFound = (what: string): Refusal =>
  new Refusal('not_found', `There is no such ${what}.`);
