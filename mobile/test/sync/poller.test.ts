import { afterEach, expect, test, vi } from 'vitest';

import { Poller } from '@/data/core/poller';

afterEach(() => vi.useRealTimers());

test('a poll waits for a pause in the typing, but at most half a minute', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  // With no answer to the probe, a round does nothing else, and the next is due in 8 s.
  const probe = vi.fn(() => Promise.reject(new Error('No signal')));
  const poller = new Poller({ log() {} } as never, [], probe);
  async function typeFor(seconds: number) {
    for (let second = 0; second < seconds; second++) {
      poller.noteTyping();
      await vi.advanceTimersByTimeAsync(1_000);
    }
  }
  poller.start();
  await typeFor(20);
  expect(probe).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(3_000);
  expect(probe).toHaveBeenCalledTimes(2);
  await typeFor(40);
  expect(probe).toHaveBeenCalledTimes(3);
  poller.stop();
});
