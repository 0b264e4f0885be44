import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { refusalReason, refusedMark } from './network';

export const quantities = draft =>
  Object.fromEntries(
    (draft?.lines ?? []).map(({ productId, qty }) => [productId, qty]),
  );

/** Who saved something, and on which phone. Order is promised within one of these. */
const queueOf = (phone: number, authorId: string) => `${phone} ${authorId}`;

/**
 * What people saved, kept apart from the app, and what must follow from it.
 * A save that the app was killed in is unconfirmed: it may count, or not.
 */
export class Ledger {
  /** The draft as it is if each edit takes effect once, when it first arrives. */
  readonly draft = {};
  private readonly documents = [];
  private readonly lines = new Map();
  private readonly seenKeys = new Set();
  private readonly wrongReplies = [];

  document(phone, authorId, note, hasPhoto = false) {
    const queue = queueOf(phone, authorId);
    const entry = { queue, authorId, note, hasPhoto, confirmed: false };
    this.documents.push(entry);
    return entry;
  }

  edit(phone, authorId, productId, qty) {
    const entry = { qty, confirmed: false };
    this.line(phone, authorId, productId).saved.push(entry);
    return entry;
  }

  accepted({ phone, key, body, reply }) {
    if (!body.changes) return;
    if (!this.seenKeys.has(key)) {
      this.seenKeys.add(key);
      for (const { productId, qty = null } of body.changes) {
        this.line(phone, body.authorId, productId).arrived.push(qty);
        if (qty) this.draft[productId] = qty;
        else delete this.draft[productId];
      }
    }
    // A later edit could cover up one that took effect twice.
    if (!isDeepStrictEqual(quantities(reply), this.draft)) {
      this.wrongReplies.push({
        is: quantities(reply),
        should: { ...this.draft },
      });
    }
  }

  checkEdits() {
    assert.deepEqual(this.wrongReplies, [], 'A draft edit took effect twice');
    for (const { saved, arrived } of this.lines.values()) {
      const lastConfirmed = saved.findLastIndex(edit => edit.confirmed);
      // Edits merge, so some values never travel; those that do keep their order.
      let position = saved.length;
      const positions = arrived.toReversed().map(qty => {
        position = saved
          .slice(0, position)
          .findLastIndex(edit => edit.qty === qty);
        assert(position >= 0, 'Draft edits arrived out of order');
        return position;
      });
      assert((positions[0] ?? -1) >= lastConfirmed, 'A draft edit was lost');
    }
  }

  /** `onServer` holds a list for each kind, in order of arrival. `onPhones` is what is left in the outboxes. */
  checkDocuments(onServer, onPhones) {
    const arrived = onServer.flat();
    for (const { note, authorId, hasPhoto, confirmed } of this.documents) {
      const copies = arrived.filter(document => document.note === note);
      const left = onPhones.filter(item => item.note === note);
      const isRefused = note.includes(refusedMark);
      const [kept, stray] = isRefused ? [left, copies] : [copies, left];
      assert.equal(stray.length, 0, `"${note}" is in the wrong place`);
      assert(kept.length <= 1, `"${note}" exists ${kept.length} times`);
      assert(kept.length === 1 || !confirmed, `"${note}" was lost`);
      for (const { reason } of left) assert.equal(reason, refusalReason);
      for (const { createdBy, photoPath } of copies) {
        assert.equal(createdBy, authorId, `"${note}" has another's name`);
        assert.equal(Boolean(photoPath), hasPhoto, `"${note}": wrong photo`);
      }
    }
    for (const { note } of [...arrived, ...onPhones]) {
      assert(this.position(note) >= 0, `Nobody saved "${note}"`);
    }
    for (const ofOneKind of onServer) {
      const latest = new Map();
      for (const { note } of ofOneKind) {
        const position = this.position(note);
        const { queue } = this.documents[position];
        assert(position > (latest.get(queue) ?? -1), `"${note}" was overtaken`);
        latest.set(queue, position);
      }
    }
  }

  private position(note) {
    return this.documents.findIndex(document => document.note === note);
  }

  private line(phone, authorId, productId) {
    const key = `${queueOf(phone, authorId)} ${productId}`;
    if (!this.lines.has(key)) this.lines.set(key, { saved: [], arrived: [] });
    return this.lines.get(key);
  }
}
