/** Remembers a pure function's results by its arguments, starting over when it holds too many. */
export function memoise<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
  capacity = 2_000,
): (...args: Args) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    if (!results.has(key)) {
      if (results.size >= capacity) results.clear();
      results.set(key, compute(...args));
    }
    return results.get(key) as Result;
  };
}
