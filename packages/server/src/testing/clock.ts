export interface TestClock {
  now(): Date;
  /** Stands still at `at`, unless told to run on from there. */
  set(at: string | Date, options?: { running?: boolean }): void;
  advance(milliseconds: number): void;
}

/** Tells the real time until it is set. */
export function createTestClock(): TestClock {
  let elapsed = Date.now;
  let offset = 0;
  return {
    now: () => new Date(elapsed() + offset),
    set(at, { running = false } = {}) {
      elapsed = running ? Date.now : () => 0;
      offset = new Date(at).getTime() - elapsed();
    },
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
