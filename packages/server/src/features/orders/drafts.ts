import { randomUUID } from 'node:crypto';

import {
  type api,
  type DraftEdit,
  formatCount,
  limits,
  type Order,
  type OrderChannel,
  type ReplyOf,
  totalPieces,
} from '@outlet-link/domain';

import { columnsOf, type Db, only } from '../../db/database';
import type { Person } from '../../http/callers';
import { Refusal } from '../../http/refusal';
import { lookUpProducts } from '../catalogue/lookup';
import { type Lateness, type Merge, mergeChanges } from './mergeChanges';
import {
  assemble,
  detailOf,
  headerColumns,
  linesTakenBy,
  type OrderHeader,
} from './read';
import { rememberLines, takeLines } from './recentLines';

/**
 * Locks the outlet's draft, starting one if there is none. Looking before
 * inserting keeps each edit from using up an order number.
 */
const openDraftSql = `with existing as (
    select * from orders
    where location_id = $1 and channel = $2 and status = 'draft' for no key update
  ), started as (
    insert into orders (location_id, channel, created_by, created_at, updated_at)
    select $1, $2, $3, $4, $4 where not exists (select from existing)
    on conflict (location_id, channel) where status = 'draft'
      do update set version = orders.version
    returning *
  )
  select ${headerColumns} from (table existing union all table started) o`;

async function openDraft(
  tx: Db,
  author: Person,
  channel: OrderChannel,
  now: Date,
) {
  return only(
    await tx.query<OrderHeader>(openDraftSql, [
      author.locationId,
      channel,
      author.profileId,
      now,
    ]),
  );
}

async function latenessOf(
  tx: Db,
  draft: OrderHeader,
  channel: OrderChannel,
  { draftId, editedAt, changes }: DraftEdit,
): Promise<Lateness | undefined> {
  const earlierId = draftId === draft.id ? undefined : draftId;
  if (!earlierId && !editedAt) return undefined;
  const missed = await tx.query<{ number: string | null; ordered: string[] }>(
    `select case when submitted_at is not null then number end as number,
            array(select product_id::text from order_lines
                  where order_id = o.id and o.status <> 'cancelled' and product_id = any($5)) as ordered
     from (
       select * from orders where id = $3 and location_id = $1
       union select * from orders where location_id = $1 and submitted_at > $4
     ) o
     where channel = $2 order by submitted_at nulls first`,
    [
      draft.locationId,
      channel,
      earlierId,
      editedAt && new Date(editedAt),
      changes.map(change => change.productId),
    ],
  );
  const latest = missed.at(-1);
  return (
    latest && {
      orderNumber: latest.number,
      orderedIn: new Map(
        missed.flatMap(({ number, ordered }) =>
          ordered.map(productId => [productId, String(number)]),
        ),
      ),
    }
  );
}

/** Ids, units and numbers need none of the quoting that the drivers spend time on. */
const plainArray = (values: unknown[]) => `{${values.join()}}`;

const addLinesSql = `insert into order_lines (order_id, set_by, position, product_id, unit, qty, pieces,
                           pieces_per_pack, packs_per_carton, already_in)
  select $1, $2, $3::bigint + n, product_id, unit, qty, pieces, per_pack, per_carton, already_in
  from unnest($4::uuid[], $5::text[], $6::int[], $7::bigint[], $8::int[], $9::int[], $10::text[])
    with ordinality as l (product_id, unit, qty, pieces, per_pack, per_carton, already_in, n)`;

const setLinesSql = `${addLinesSql}
  on conflict (order_id, product_id) do update set
    set_by = excluded.set_by, unit = excluded.unit, qty = excluded.qty, pieces = excluded.pieces,
    pieces_per_pack = excluded.pieces_per_pack, packs_per_carton = excluded.packs_per_carton,
    already_in = excluded.already_in`;

async function saveMerge(
  tx: Db,
  draft: OrderHeader,
  { lines, written, removedIds }: Merge,
  author: Person,
  now: Date,
) {
  const saved = {
    version: draft.version + 1,
    lineCount: lines.length,
    totalPieces: totalPieces(lines),
    updatedAt: now.toISOString(),
  };
  const revision = randomUUID();
  rememberLines({ ...draft, revision }, lines);
  if (removedIds.length > 0) {
    await tx.send(
      'delete from order_lines where order_id = $1 and product_id = any($2)',
      [draft.id, removedIds],
    );
  }
  await tx.send(draft.lineCount === 0 ? addLinesSql : setLinesSql, [
    draft.id,
    author.profileId,
    // Positions only have to rise, so each version of a draft has a range of its own.
    draft.version * limits.linesPerDocument,
    ...columnsOf(
      written,
      'productId',
      'unit',
      'qty',
      'pieces',
      'piecesPerPack',
      'packsPerCarton',
    ).map(plainArray),
    plainArray(written.map(line => line.alreadyIn ?? 'null')),
  ]);
  await tx.send(
    `update orders set version = $2, line_count = $3, total_pieces = $4, updated_at = $5, revision = $6
     where id = $1`,
    [
      draft.id,
      saved.version,
      saved.lineCount,
      saved.totalPieces,
      saved.updatedAt,
      revision,
    ],
  );
  return saved;
}

export async function editDraft(
  tx: Db,
  author: Person,
  channel: OrderChannel,
  edit: DraftEdit,
  now: Date,
): Promise<ReplyOf<typeof api.editDraft>> {
  const draft = await openDraft(tx, author, channel, now);
  const productIds = edit.changes.map(change => change.productId);
  const [stored, late, products] = await Promise.all([
    takeLines(tx, draft, author),
    latenessOf(tx, draft, channel, edit),
    lookUpProducts(tx, draft.stamp, productIds),
  ]);

  const merge = mergeChanges(stored, edit.changes, {
    products,
    takes: linesTakenBy(draft),
    author,
    late,
  });
  if (merge.lines.length > limits.linesPerDocument) {
    throw new Refusal(
      'invalid_request',
      `At most ${formatCount(limits.linesPerDocument)} lines a document. Submit this draft and start another.`,
    );
  }
  const hasChanged = merge.written.length + merge.removedIds.length > 0;
  return {
    ...assemble(draft, merge.lines),
    ...(hasChanged && (await saveMerge(tx, draft, merge, author, now))),
    notices: merge.notices,
  };
}

export async function draftsOf(db: Db, locationId: string): Promise<Order[]> {
  const headers = await db.query<OrderHeader>(
    `select ${headerColumns} from orders o
     where location_id = $1 and status = 'draft' order by created_at desc, number desc`,
    [locationId],
  );
  return Promise.all(headers.map(header => detailOf(db, header)));
}
