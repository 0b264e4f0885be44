import { api, type Endpoint, type RequestOf } from '@outlet-link/domain';

import type { Client } from '@/api/client';
import { Superseded, technicalCause } from '@/api/errors';
import type { Database, Transaction } from '@/db/database';
import type { Log } from '@/db/log';

import { oneAtATime } from './oneAtATime';
import { backOffMs, serverErrorsBeforePassing, verdictOn } from './retryPolicy';
import type { OutboxStore, QueuedItem } from './store';

const uploadPatience = 8;

export type PhotoForm = (bytes: Uint8Array) => FormData;

/** `stalled`: something that could go was left behind, and will be tried again. */
export type SenderStatus = 'idle' | 'sending' | 'stalled';

export interface SenderParts {
  db: Database;
  store: OutboxStore;
  client: Client;
  photoForm: PhotoForm;
  log: Log;
  inContact(): boolean;
  onStatus(status: SenderStatus): void;
  /** The server took or refused something, so stored lists may be behind. */
  onProgress(): void;
}

const labelOf = ({ kind, seq }: QueuedItem): string => `${kind} #${seq}`;

/** What became of one item, and so of those behind it. */
type Outcome =
  'sent' | 'deleted' | 'refused' | 'holds_document' | 'holds_queue';

/** Sends one account's items, one at a time, in the order in which they were saved. */
export class Sender {
  /** Why the last pass left something unsent that was not refused. */
  lastError: unknown;
  private failedPasses = 0;
  private stopped = false;
  private wakeTimer?: ReturnType<typeof setTimeout>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  /** Runs while the server has asked us to stay away. */
  private retryAfterTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly parts: SenderParts) {}

  /** Tries every item that may go now. Never rejects. */
  readonly drain = oneAtATime(() => this.pass());

  wake(inMs = 0): void {
    if (inMs === 0) void this.drain();
    else this.wakeTimer ??= setTimeout(this.drain, inMs);
  }

  stop(): void {
    this.stopped = true;
    this.clearWakeUps();
    clearTimeout(this.retryAfterTimer);
  }

  private clearWakeUps(): void {
    clearTimeout(this.wakeTimer);
    clearTimeout(this.retryTimer);
    this.wakeTimer = undefined;
  }

  private async pass(): Promise<void> {
    this.clearWakeUps();
    if (this.stopped || this.retryAfterTimer) return;
    this.lastError = undefined;
    await this.sendInOrder().catch((error: unknown) => {
      this.lastError = error;
    });
    if (this.stopped) return;
    this.parts.onStatus(this.lastError ? 'stalled' : 'idle');
    this.failedPasses = this.lastError ? this.failedPasses + 1 : 0;
    if (this.lastError && verdictOn(this.lastError).action === 'retry') {
      this.retryTimer = setTimeout(this.drain, backOffMs(this.failedPasses));
    }
  }

  private async sendInOrder(): Promise<void> {
    const { db, store, client, log, inContact, onStatus, onProgress } =
      this.parts;
    const held = new Set<string>();
    const sent: string[] = [];
    let progressed = false;
    let seq = 0;
    while (!this.stopped) {
      const item = await db.read(sql => store.next(sql, seq));
      if (!item) break;
      seq = item.seq;
      const document = `${item.locationId}/${item.documentKey}`;
      if (item.problem) held.add(document);
      if (held.has(document)) continue;
      // A save made during this pass is still gathering more.
      if (this.wakeTimer && store.kindOf(item).gatherMs && !item.frozen) break;
      // An attempt freezes an item and leaves its outcome in doubt, so none is made in vain.
      if (!inContact()) await client.call(api.health, {});
      onStatus('sending');
      const outcome = await this.sendItem(item);
      if (outcome === 'holds_queue') break;
      if (outcome === 'sent') sent.push(labelOf(item));
      else if (outcome !== 'deleted') held.add(document);
      progressed ||= outcome === 'sent' || outcome === 'refused';
    }
    // One line for a whole backlog, which would otherwise flush the log.
    if (sent.length > 3) log(`Sent ${sent.length} items, up to ${sent.at(-1)}`);
    else if (sent.length > 0) log(`Sent ${sent.join(', ')}`);
    if (progressed) onProgress();
  }

  private async sendItem(item: QueuedItem): Promise<Outcome> {
    const { db, store, log } = this.parts;
    const label = labelOf(item);
    try {
      return await this.sendSteps(item.seq);
    } catch (error) {
      const verdict = verdictOn(error);
      if (verdict.action === 'fail') {
        await db.write(tx => store.refuse(tx, item, verdict.problem));
        log(`Refused ${label}: ${verdict.problem.code}`);
        return 'refused';
      }
      this.lastError = error;
      if (verdict.action === 'pause') return 'holds_queue';
      log(`Will retry ${label}: ${technicalCause(error)}`);
      if (verdict.notBeforeMs) this.stayAway(verdict.notBeforeMs);
      if (!verdict.serverError) return 'holds_queue';
      await db.write(tx => store.countServerError(tx, item));
      const passable = item.serverErrors + 1 >= serverErrorsBeforePassing;
      return passable && !verdict.notBeforeMs
        ? 'holds_document'
        : 'holds_queue';
    }
  }

  private stayAway(forMs: number): void {
    this.retryAfterTimer = setTimeout(() => {
      this.retryAfterTimer = undefined;
      this.wake();
    }, forMs);
  }

  private async sendSteps(seq: number): Promise<'sent' | 'deleted'> {
    const { db, store, client, photoForm } = this.parts;
    for (;;) {
      const claimed = await db.write(tx => this.claimStep(tx, seq));
      if (!claimed) return 'deleted';

      const { item, step, photo, request, isLast } = claimed;
      const reply = await client.call(
        step.endpoint,
        request as RequestOf<Endpoint>,
        {
          idempotencyKey: `${item.operationId}-${item.step}`,
          ...(photo && { form: photoForm(photo), patience: uploadPatience }),
        },
      );
      if (this.stopped) throw new Superseded();
      await db.write(async tx => {
        const payload = await step.record(tx, reply, item);
        if (isLast) return store.remove(tx, item);
        // Its author may have given it another photo meanwhile, which starts it again.
        const current = await store.find(tx, seq);
        if (current?.operationId !== item.operationId) return;
        await store.advance(tx, item, payload ?? item.payload);
      });
      if (isLast) return 'sent';
    }
  }

  /** Reads the item again under the lock: a save may have merged into it, or its author deleted it. */
  private async claimStep(tx: Transaction, seq: number) {
    const { store } = this.parts;
    let item = await store.find(tx, seq);
    if (!item) return undefined;
    const { steps } = store.kindOf(item);
    if (steps[item.step]?.sendsPhoto && !item.hasPhoto) {
      await store.advance(tx, item, item.payload);
      item = { ...item, step: item.step + 1 };
    }
    const step = steps[item.step];
    if (!step) throw new Error(`${item.kind} has no step ${item.step}`);
    const photo = step.sendsPhoto ? await store.photoOf(tx, seq) : null;
    const request = await store.beginAttempt(tx, item, step.request(item));
    return { item, step, photo, request, isLast: step === steps.at(-1) };
  }
}
