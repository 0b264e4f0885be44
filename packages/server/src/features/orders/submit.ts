import type { Order, OrderLine, Submission } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Person } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { recordEvents } from '../events/events';
import { windowAt } from '../schedule/windows';
import {
  assemble,
  detailOf,
  draftSupplyOf,
  findOrder,
  type OrderHeader,
} from './read';
import { takeLines } from './recentLines';

const skusNamed = 5;

/** Why the draft that the user reviewed is not the one that is stored. */
export function draftChanged({
  status,
  submittedAt,
  number,
}: OrderHeader): Refusal {
  const change =
    status === 'draft'
      ? 'changed since you reviewed it. Review it again'
      : submittedAt
        ? `was already submitted, as ${number}`
        : 'was discarded';
  return new Refusal('draft_changed', `This draft ${change}.`);
}

function checkLines(lines: OrderLine[]) {
  if (lines.length === 0) {
    throw new Refusal('empty_draft', 'Add a product before submitting.');
  }
  if (!lines.some(line => line.fault)) return;
  const faulty = lines.flatMap(({ productId, sku, fault }) =>
    fault ? [{ productId, sku, fault }] : [],
  );
  const named = faulty.slice(0, skusNamed).map(line => line.sku);
  const rest = faulty.length - named.length;
  throw new Refusal(
    'invalid_lines',
    `These lines cannot be ordered as they are: ${named.join(', ')}${rest ? ` and ${rest} more` : ''}.`,
    { lines: faulty },
  );
}

export async function submitOrder(
  tx: Db,
  caller: Person,
  id: string,
  reviewed: Submission,
  now: Date,
): Promise<Order> {
  const header = await findOrder(tx, caller, id, { lock: true });
  // A repeat is recognised first, so that it succeeds after the cut-off too.
  if (
    header.reviewedVersion === reviewed.version &&
    header.status !== 'cancelled'
  ) {
    return detailOf(tx, header);
  }
  if (header.status !== 'draft' || header.version !== reviewed.version) {
    throw draftChanged(header);
  }

  const draft = assemble(header, await takeLines(tx, header, caller));
  const supply = draftSupplyOf(header);
  if (!supply) {
    throw new Refusal(
      'line_not_supplied',
      'No DC has a schedule for this line at your outlet. Contact your administrator.',
    );
  }
  checkLines(draft.lines);
  const window = windowAt(supply.rule, now);
  if (
    window.deliveryDate !== reviewed.deliveryDate ||
    window.deliverySlot !== reviewed.deliverySlot
  ) {
    throw new Refusal(
      'window_changed',
      `The delivery window is now ${window.deliveryDate} ${window.deliverySlot}.`,
      { window },
    );
  }

  const status = 'submitted';
  await tx.send(
    `update orders set status = 'submitted', reviewed_version = version, version = version + 1,
         dc_id = $2, delivery_date = $3, delivery_slot = $4, cutoff_at = $5,
         submitted_at = $6, updated_at = $6
       where id = $1`,
    [
      id,
      supply.dcId,
      window.deliveryDate,
      window.deliverySlot,
      window.cutoffAt,
      now,
    ],
  );
  const events = await recordEvents(
    tx,
    'order',
    [{ docId: id, status }],
    caller,
    now,
  );
  return {
    ...draft,
    ...window,
    status,
    version: draft.version + 1,
    submittedAt: now.toISOString(),
    updatedAt: now.toISOString(),
    events,
  };
}
