/**
 * Wraps work that must not overlap itself. Callers who come while it runs
 * share one further run, so each gets a run that began after their call.
 */
export function oneAtATime<Result>(
  work: () => Promise<Result>,
): () => Promise<Result> {
  let running: Promise<Result> | undefined;
  let following: Promise<Result> | undefined;

  const start = (): Promise<Result> => {
    following = undefined;
    running = work().finally(() => {
      running = undefined;
    });
    return running;
  };

  return () => {
    if (following) return following;
    if (!running) return start();
    following = running.then(start, start);
    return following;
  };
}
