import type { TFunction } from 'i18next';

import {
  type Endpoint,
  instant,
  type Problem,
  type ReplyOf,
  type RequestOf,
} from '@outlet-link/domain';

import type { Transaction } from '@/db/database';
import type { documentEmblems } from '@/theme/symbols';

export interface OutboxItem<Payload = unknown> {
  /** The order of sending. The clock has no say in it. */
  seq: number;
  authorId: string;
  locationId: string;
  kind: string;
  documentKey: string;
  savedAt: number;
  payload: Payload;
  hasPhoto: boolean;
  /** The index of the step to send next. */
  step: number;
  /** Set once the server has refused it. It then waits for Retry or Delete. */
  problem: Problem | null;
  /** The server keeps failing on it, without refusing it. It is still retried. */
  stuck: boolean;
  /** Its last step was sent and not answered, so the server may have it. */
  mayHaveArrived: boolean;
}

/** For a request's `at`. A clock that was reset to 1970 must not get the item refused. */
export const saveTimeOf = (savedAt: number): string | undefined =>
  instant.safeParse(new Date(savedAt).toISOString()).data;

/** One request of a queued write. */
export interface Step<Payload, E extends Endpoint = Endpoint> {
  endpoint: E;
  /** The item's photo is the body. An item without one skips this step. */
  sendsPhoto?: true;
  request(item: OutboxItem<Payload>): RequestOf<E>;
  /**
   * Stores the reply, in the transaction that ends the step. What it returns,
   * if anything, is the payload for the steps that follow.
   */
  record(
    tx: Transaction,
    reply: ReplyOf<E>,
    item: OutboxItem<Payload>,
  ): Promise<Payload | void>;
}

/** Ties a step's request and reply types to its endpoint. */
export function step<Payload, E extends Endpoint>(
  endpoint: E,
  parts: Omit<Step<Payload, E>, 'endpoint'>,
): Step<Payload> {
  return { endpoint, ...parts } as unknown as Step<Payload>;
}

/** An item in plain words, for the waiting-items screen. */
export interface Description {
  title: string;
  contents: { label: string; value: string }[];
  emblem: keyof typeof documentEmblems;
  /** Says why it failed better than the server's own sentence does. */
  reason?: string;
  /** Offered beside Retry and Delete: a screen that shows one document. */
  link?: { label: string; route: string; id: string };
}

/** All that the queue knows of one kind of write. */
export interface WriteKind<Payload = unknown> {
  /** Stored with each item, so it never changes. */
  name: string;
  /** Items of one document are sent in order, and count as one in the banner. */
  documentKey(payload: Payload): string;
  steps: readonly Step<Payload>[];
  /** A document has one such item at most: a second save, such as a double tap, changes nothing. */
  once?: true;
  /** Folds a save into the document's last item if that is unsent. Undefined keeps them apart. */
  merge?(earlier: Payload, later: Payload): Payload | undefined;
  /** How long to wait for more saves to merge before sending. */
  gatherMs?: number;
  /** One for each past shape of the payload, oldest first, each giving the next. */
  upgrades?: readonly ((payload: never) => unknown)[];
  describe(item: OutboxItem<Payload>, t: TFunction): Description;
}
