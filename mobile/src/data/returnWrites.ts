import {
  api,
  type Line,
  type Return,
  type ReturnReason,
  type ReturnSummary,
  totalPieces,
} from '@outlet-link/domain';

import { outboxTopicOf } from '@/outbox/store';
import {
  type OutboxItem,
  saveTimeOf,
  step,
  type WriteKind,
} from '@/outbox/writeKind';

import { type Account, scopeOf } from './core/account';
import { detailSource, keepWritten } from './core/documents';
import { derivedSource, type Source } from './core/source';
import {
  detailWithUnsent,
  listWithUnsent,
  type Making,
  type Unsent,
  unsentState,
} from './core/unsent';
import { type UnsentForm, unsentForm } from './core/unsentForms';
import { returnList, returns } from './returns';

export type NewReturn = Pick<Return, 'id' | 'kind' | 'note' | 'lines'>;

const returnKey = ({ id }: { id: string }): string => `return/${id}`;

export const returnRequests: WriteKind<NewReturn> = {
  name: 'return',
  documentKey: returnKey,
  once: true,
  steps: [
    step(api.createReturn, {
      request: ({ authorId, locationId, payload, savedAt }) => ({
        body: {
          authorId,
          locationId,
          ...payload,
          at: saveTimeOf(savedAt),
          lines: payload.lines.map(({ sku, name, pieces, ...line }) => line),
        },
      }),
      async record(tx, { items }, item) {
        for (const made of items) {
          await keepWritten(tx, scopeOf(item), returns, made, item.savedAt);
        }
      },
    }),
  ],
  describe: ({ payload: { kind, lines } }, t) => ({
    title: `${t(`returns.kinds.${kind}`)} · ${t('common.lines', { count: lines.length })}`,
    emblem: 'return',
    contents: lines.map(({ name, unit, qty, reason }) => ({
      label: name,
      value: `${t(`common.quantity.${unit}`, { count: qty })} · ${t(`common.reasons.${reason}`)}`,
    })),
  }),
};

type Collection = Pick<Return, 'id' | 'number' | 'location'>;

export const returnCollections: WriteKind<Collection> = {
  name: 'collection',
  documentKey: returnKey,
  once: true,
  steps: [
    step(api.moveReturn, {
      request: ({ authorId, locationId, payload: { id }, savedAt }) => ({
        params: { id },
        body: {
          authorId,
          locationId,
          status: 'collected' as const,
          at: saveTimeOf(savedAt),
        },
      }),
      record: (tx, collected, item) =>
        keepWritten(tx, scopeOf(item), returns, collected, item.savedAt),
    }),
  ],
  describe: ({ payload: { number, location } }, t) => ({
    title: t('returns.collected', { number }),
    emblem: 'return',
    contents: [{ label: t('common.from'), value: location.name }],
  }),
};

export interface ReturnFields extends Pick<Return, 'id' | 'kind' | 'note'> {
  lines: Line[];
  /** By product. Apart from the lines, so that a removed line gets its reason back with Undo. */
  reasons: Record<string, ReturnReason>;
}

export const returnForm: UnsentForm<ReturnFields> = unsentForm('return');

/** Null drops it. */
export function keepReturnForm(
  { db, outbox, scope }: Account,
  fields: ReturnFields | null,
): Promise<void> {
  if (!fields) return db.write(tx => returnForm.clear(tx, scope));
  return outbox.unlessSaved(returnKey(fields), tx =>
    returnForm.keep(tx, scope, fields),
  );
}

export function requestReturn(
  account: Account,
  made: NewReturn,
): Promise<void> {
  return account.outbox.save(async (enqueue, tx) => {
    await enqueue(returnRequests, made);
    await returnForm.clear(tx, account.scope);
  });
}

export function collectReturn(
  account: Account,
  { id, number, location }: Collection,
): Promise<void> {
  return account.outbox.save(enqueue =>
    enqueue(returnCollections, { id, number, location }),
  );
}

/** One that is only on this phone has no number and no DC yet. */
export type Shown<Stored extends ReturnSummary> = Omit<
  Stored,
  'number' | 'dcId' | 'dcName'
> &
  Partial<Stored> &
  Unsent;

const making: Making<NewReturn, Shown<Return>> = {
  kind: returnRequests,
  show: ({ payload, authorId, locationId, savedAt }, { profile }) => ({
    ...payload,
    version: 0,
    status: 'requested',
    locationId,
    location: profile.location,
    createdBy: authorId,
    createdByName: profile.name,
    createdAt: new Date(savedAt).toISOString(),
    lineCount: payload.lines.length,
    totalPieces: totalPieces(payload.lines),
    rejectionReason: null,
    events: [],
  }),
};

/** The return as it will be once the driver's waiting collection has arrived. */
export function withCollection<Stored extends Pick<Return, 'id' | 'status'>>(
  stored: Stored,
  collections: readonly OutboxItem<Collection>[],
): Stored & Unsent {
  const unsent = unsentState(
    collections.filter(item => item.payload.id === stored.id),
  );
  if (!unsent || stored.status !== 'approved') return stored;
  return {
    ...stored,
    unsent,
    ...(unsent === 'waiting' && { status: 'collected' }),
  };
}

export const outletReturns: Source<Shown<ReturnSummary>[]> = listWithUnsent(
  returnList({}),
  making,
);

export function returnDetail(id: string): Source<Shown<Return>> {
  return derivedSource(
    detailWithUnsent(detailSource(returns, id), id, making),
    'with collection',
    [outboxTopicOf(returnCollections.name)],
    async (shown: Shown<Return> | undefined, sql, { outbox }) =>
      shown &&
      withCollection(shown, await outbox.store.ofKind(sql, returnCollections)),
  );
}
