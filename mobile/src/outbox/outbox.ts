import { NoAnswer, Refusal } from '@/api/errors';
import type { Transaction } from '@/db/database';

import { isPhotoRefused } from './retryPolicy';
import { Sender, type SenderParts } from './sender';
import type { OutboxStore } from './store';
import type { OutboxItem, WriteKind } from './writeKind';

export type Enqueue = <Payload>(
  kind: WriteKind<Payload>,
  payload: Payload,
  photo?: Uint8Array | null,
) => Promise<void>;

/** One account's queue, as the rest of the app uses it. */
export class Outbox {
  readonly store: OutboxStore;
  readonly sender: Sender;

  constructor(private readonly parts: SenderParts & { now(): number }) {
    this.store = parts.store;
    this.sender = new Sender(parts);
  }

  /** Runs `work` in one transaction. Once this resolves, what it queued is on disk and may be shown as saved. */
  async save(
    work: (enqueue: Enqueue, tx: Transaction) => Promise<void>,
  ): Promise<void> {
    const waits: number[] = [];
    await this.parts.db.write(tx =>
      work((kind, payload, photo = null) => {
        waits.push(kind.gatherMs ?? 0);
        const savedAt = this.parts.now();
        return this.store.add(tx, kind, payload, { photo, savedAt });
      }, tx),
    );
    if (waits.length > 0) this.sender.wake(Math.min(...waits));
  }

  /**
   * For keeping a half-filled form. A key press can land just after Save, and
   * a form brought back with a saved document's id would be saved in vain.
   */
  unlessSaved(
    documentKey: string,
    keep: (tx: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.parts.db.write(async tx => {
      const saved = await this.store.ofDocument(tx, documentKey);
      if (saved.length === 0) await keep(tx);
    });
  }

  /** Sends now, and rejects with the cause if anything of this document is left. */
  async flush(documentKey: string): Promise<void> {
    const unsent = async () =>
      (
        await this.parts.db.read(sql => this.store.ofDocument(sql, documentKey))
      ).at(0);
    if (!(await unsent())) return;
    await this.sender.drain();
    const left = await unsent();
    if (!left) return;
    if (left.problem) throw new Refusal(left.problem);
    throw this.sender.lastError ?? new NoAnswer('busy', 'Still waiting');
  }

  async retry(item: OutboxItem): Promise<void> {
    await this.parts.db.write(tx => this.store.clearRefusal(tx, item));
    await this.sender.drain();
  }

  /** Sends an item whose photo was the trouble again from its first step, with another photo or none. */
  async replacePhoto(
    item: OutboxItem,
    photo: Uint8Array | null,
  ): Promise<void> {
    await this.parts.db.write(async tx => {
      const current = await this.store.find(tx, item.seq);
      if (current && isPhotoRefused(current)) {
        await this.store.restart(tx, item, photo);
      }
    });
    await this.sender.drain();
  }

  /** Resolves to whether the server may have some of it all the same. Lists then show what it has. */
  async delete(items: readonly OutboxItem[]): Promise<boolean> {
    const { db, log, onProgress } = this.parts;
    const mayHaveArrived = await db.write(async tx => {
      let unsure = false;
      for (const item of items) {
        const current = await this.store.find(tx, item.seq);
        // One that is gone was sent while its author was making up their mind.
        unsure ||= current?.mayHaveArrived ?? true;
        await this.store.remove(tx, item);
      }
      return unsure;
    });
    for (const { kind, seq } of items) log(`Deleted ${kind} #${seq}`);
    this.sender.wake();
    if (mayHaveArrived) onProgress();
    return mayHaveArrived;
  }
}
