import {
  type Amount,
  api,
  type DraftNotice,
  limits,
  type OrderChannel,
  type PackSizes,
} from '@outlet-link/domain';

import type { Transaction } from '@/db/database';
import { step, type WriteKind } from '@/outbox/writeKind';

import { scopeOf } from './core/account';
import { keepWritten } from './core/documents';
import { unsentForm } from './core/unsentForms';
import { orders } from './orders';

/** One line's new value, with what is needed to show it before the server has it. */
export interface LineEdit {
  productId: string;
  sku: string;
  name: string;
  /** Null removes the line. */
  value: (Amount & PackSizes) | null;
  /** What the line showed when it was edited. */
  seen: Amount | null;
}

export interface DraftEdits {
  channel: OrderChannel;
  /** The draft that the phone knew of, if any. */
  draftId?: string;
  editedAt: number;
  edits: LineEdit[];
}

export const draftKey = (channel: OrderChannel): string => `draft/${channel}`;

/** What the server said of this person's edits, kept until they dismiss it. */
export const draftNotices =
  unsentForm<Partial<Record<OrderChannel, DraftNotice[]>>>('draft notices');

export async function changeNotices(
  tx: Transaction,
  scope: string,
  channel: OrderChannel,
  change: (earlier: DraftNotice[]) => DraftNotice[],
): Promise<void> {
  const all = await draftNotices.get(tx, scope);
  await draftNotices.keep(tx, scope, {
    ...all,
    [channel]: change(all?.[channel] ?? []),
  });
}

function merge(earlier: DraftEdits, later: DraftEdits): DraftEdits | undefined {
  if (earlier.draftId !== later.draftId) return undefined;
  const byProduct = new Map(earlier.edits.map(edit => [edit.productId, edit]));
  for (const edit of later.edits) {
    // The server never had the value in between, so the first `seen` is the one to compare.
    const { seen } = byProduct.get(edit.productId) ?? edit;
    byProduct.set(edit.productId, { ...edit, seen });
  }
  if (byProduct.size > limits.linesPerDocument) return undefined;
  return { ...earlier, edits: [...byProduct.values()] };
}

export const draftEdits: WriteKind<DraftEdits> = {
  name: 'draft',
  documentKey: ({ channel }) => draftKey(channel),
  merge,
  // Each reply holds the whole draft. Submitting or leaving the app sends at once.
  gatherMs: 5_000,
  steps: [
    step(api.editDraft, {
      request: ({ authorId, locationId, payload }) => ({
        params: { channel: payload.channel },
        body: {
          authorId,
          locationId,
          draftId: payload.draftId,
          editedAt: new Date(payload.editedAt).toISOString(),
          changes: payload.edits.map(({ productId, value, seen }) =>
            value
              ? { productId, ...value, seen }
              : { productId, remove: true as const, seen },
          ),
        },
      }),
      async record(tx, { notices, ...draft }, item) {
        const scope = scopeOf(item);
        await keepWritten(
          tx,
          scope,
          orders,
          draft,
          Date.parse(draft.updatedAt),
        );
        if (notices.length === 0) return;
        await changeNotices(tx, scope, item.payload.channel, earlier => [
          ...earlier,
          ...notices,
        ]);
      },
    }),
  ],
  describe: ({ payload }, t) => ({
    emblem: 'draft',
    title: t('ordering.waitingDraft', {
      line: t(`common.dcLines.${payload.channel}`),
      count: payload.edits.length,
    }),
    contents: payload.edits.map(({ name, value }) => ({
      label: name,
      value: value
        ? t(`common.quantity.${value.unit}`, { count: value.qty })
        : t('ordering.removed'),
    })),
  }),
};
