import { Superseded, technicalCause } from '@/api/errors';
import { oneAtATime } from '@/outbox/oneAtATime';

import type { Account } from './account';
import { syncCatalogue } from './catalogueSync';
import { pruneStoredLists } from './prune';
import type { Source } from './source';

const pollEveryMs = 30_000;
/** A phone that has a network but no answer finds out sooner that the server is back. */
const pollOfflineEveryMs = 8_000;
const settleMs = 3_000;
const typingPauseMs = 2_000;
const pruneEveryMs = 24 * 3_600_000;

/** Keeps an account's stored data fresh while the app is in front. */
export class Poller {
  private readonly onScreen = new Set<Source<unknown>>();
  private timer?: ReturnType<typeof setTimeout>;
  private running = false;
  private prunedAt = 0;
  private typedAt = -Infinity;

  constructor(
    private readonly account: Account,
    /** Kept fresh whatever is on screen, so that it can be read offline. */
    private readonly standing: readonly Source<unknown>[],
    /** Goes first. If it fails, nothing else would get through either. */
    private readonly probe: () => Promise<void>,
  ) {}

  /** Brings everything up to date. Never rejects. */
  readonly poll = oneAtATime(() => this.round());

  /** Brings up to date only what shows one kind of document. Never rejects. */
  async refreshAbout(kind: string): Promise<void> {
    await this.refreshEach(({ topics }) => topics.includes(kind));
  }

  /** Adds what is on screen to each poll, until the returned function is called. */
  watch(source: Source<unknown>): () => void {
    const entry = { ...source };
    this.onScreen.add(entry);
    return () => this.onScreen.delete(entry);
  }

  /** Polls once a run of writes has come to rest. */
  soon(): void {
    clearTimeout(this.timer);
    if (this.running) this.timer = setTimeout(this.poll, settleMs);
  }

  /** A poll delays the keys that meet it, so the next one waits for a pause in the typing. */
  noteTyping(): void {
    this.typedAt = performance.now();
  }

  start(): void {
    this.running = true;
    void this.poll();
  }

  stop(): void {
    this.running = false;
    clearTimeout(this.timer);
  }

  private async round(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.running) return;
    const reached = await this.attempt(this.probe);
    if (reached && this.running) await this.refreshAll();
    if (!this.running) return;
    // A call of `soon` during this round stands.
    this.timer ??= setTimeout(
      () => this.pollInPause(pollEveryMs),
      reached ? pollEveryMs : pollOfflineEveryMs,
    );
  }

  private pollInPause(patienceMs: number): void {
    const isTyping = performance.now() - this.typedAt < typingPauseMs;
    if (!isTyping || patienceMs <= 0) return void this.poll();
    this.timer = setTimeout(
      () => this.pollInPause(patienceMs - typingPauseMs),
      typingPauseMs,
    );
  }

  private async refreshAll(): Promise<void> {
    const { account } = this;
    account.outbox.sender.wake();
    // Not awaited: lists must go on updating during a long first load.
    void this.attempt(() => syncCatalogue(account));
    const outcomes = await this.refreshEach(() => true);
    const due = Math.abs(account.now() - this.prunedAt) > pruneEveryMs;
    if (due && outcomes.every(Boolean)) {
      this.prunedAt = account.now();
      await this.attempt(() => pruneStoredLists(account));
    }
  }

  private refreshEach(
    wanted: (source: Source<unknown>) => boolean,
  ): Promise<boolean[]> {
    const sources = new Map(
      [...this.onScreen, ...this.standing]
        .filter(wanted)
        .map(source => [source.origin, source]),
    );
    return Promise.all(
      [...sources.values()].map(source =>
        this.attempt(async () => source.refresh?.(this.account)),
      ),
    );
  }

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      if (error instanceof Superseded) return false;
      this.account.log(`Could not update: ${technicalCause(error)}`);
      return false;
    }
  }
}
