import {
  channelOf,
  faultOf,
  type Order,
  type OrderChannel,
  type OrderLine,
  type OrderSummary,
} from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import { type Caller, isInScope } from '../../http/callers';
import { notFound } from '../../http/refusal';
import {
  catalogueStamp,
  lookUpProducts,
  type ProductFacts,
} from '../catalogue/lookup';
import { deliveriesOf } from '../deliveries/read';
import { eventsOf } from '../events/events';
import { suppliesSql, type Supply } from '../schedule/supply';

/** An OrderSummary from `orders o`. */
export const summaryColumns = `o.id, o.number, o.version, o.type, o.dc_line, o.status, o.location_id,
  (select json_build_object('id', id, 'code', code, 'name', name)
   from locations where id = o.location_id) as location,
  o.dc_id, (select name from locations where id = o.dc_id) as dc_name,
  o.delivery_date, o.delivery_slot, o.cutoff_at, o.line_count, o.total_pieces,
  o.created_by, o.created_at, o.submitted_at, o.updated_at`;

export const headerColumns = `${summaryColumns}, o.revision, o.reviewed_version, ${catalogueStamp} as stamp,
  case o.status when 'draft' then ${suppliesSql('o.location_id', 'o.channel')} end as supplies`;

/** An order's own row, with what it takes to check a draft at the time of reading. */
export type OrderHeader = OrderSummary & {
  revision: string | null;
  reviewedVersion: number | null;
  stamp: string;
  supplies: Supply[] | null;
};

export type StoredLine = Omit<OrderLine, 'sku' | 'name' | 'fault'>;

const headerById = `select ${headerColumns} from orders o where id = $1`;
const lockedHeaderById = `${headerById} for no key update`;

const selectHeader = (db: Db, id: string, lock: boolean) =>
  db.query<OrderHeader>(lock ? lockedHeaderById : headerById, [id]);

/** Until it is submitted, an order is the outlet's alone. */
export async function findOrder(
  db: Db,
  caller: Caller,
  id: string,
  { lock = false } = {},
): Promise<OrderHeader> {
  const [header] = await selectHeader(db, id, lock);
  if (
    header &&
    isInScope(caller, header) &&
    (header.submittedAt !== null || caller.kind === 'outlet')
  ) {
    return header;
  }
  throw notFound('order');
}

/** Adds the product's name and, given the lines that a draft takes, the fault. */
export const describeLine = (
  line: StoredLine,
  product: ProductFacts,
  takes?: OrderChannel[],
): OrderLine => ({
  productId: line.productId,
  sku: product.sku,
  name: product.name,
  unit: line.unit,
  qty: line.qty,
  pieces: line.pieces,
  piecesPerPack: line.piecesPerPack,
  packsPerCarton: line.packsPerCarton,
  setBy: line.setBy,
  setByName: line.setByName,
  alreadyIn: line.alreadyIn,
  fault: takes ? faultOf(line, product, takes) : null,
});

export const draftSupplyOf = (header: OrderHeader): Supply | undefined =>
  header.supplies?.find(({ channel }) => channel === channelOf(header));

/** The lines whose products a draft may hold: its own, or for Van Sales all of the home DC's. */
export function linesTakenBy(draft: OrderHeader): OrderChannel[] {
  const dcId = draftSupplyOf(draft)?.dcId;
  const fromSameDc = (draft.supplies ?? []).filter(each => each.dcId === dcId);
  return [channelOf(draft), ...fromSameDc.map(each => each.channel)];
}

export async function linesOf(
  db: Db,
  header: OrderHeader,
): Promise<OrderLine[]> {
  const lines = await db.query<StoredLine>(
    `select product_id, unit, qty, pieces, pieces_per_pack, packs_per_carton, already_in,
            p.id as set_by, coalesce(p.name, '') as set_by_name
     from order_lines l left join profiles p on p.id = l.set_by
     where order_id = $1 order by position`,
    [header.id],
  );
  const ids = lines.map(line => line.productId);
  const products = await lookUpProducts(db, header.stamp, ids);
  const takes = header.status === 'draft' ? linesTakenBy(header) : undefined;
  return lines.map(line =>
    describeLine(line, products.get(line.productId) as ProductFacts, takes),
  );
}

/** An order without its events and deliveries, of which a draft has none. */
export function assemble(header: OrderHeader, lines: OrderLine[]): Order {
  // A draft shows the DC that would supply it if it were submitted now.
  const { dcId, dcName } = draftSupplyOf(header) ?? header;
  return {
    id: header.id,
    number: header.number,
    version: header.version,
    type: header.type,
    dcLine: header.dcLine,
    status: header.status,
    locationId: header.locationId,
    location: header.location,
    dcId,
    dcName,
    deliveryDate: header.deliveryDate,
    deliverySlot: header.deliverySlot,
    cutoffAt: header.cutoffAt,
    lineCount: header.lineCount,
    totalPieces: header.totalPieces,
    createdBy: header.createdBy,
    createdAt: header.createdAt,
    submittedAt: header.submittedAt,
    updatedAt: header.updatedAt,
    lines,
    events: [],
    deliveries: [],
  };
}

/**
 * The header is read first, so the rest is never older than its version says,
 * and a phone that saw a later change too early still gets a newer version.
 */
export async function readOrder(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Order> {
  return detailOf(db, await findOrder(db, caller, id));
}

/** For a replay. Its author may since have moved to another outlet, and is still owed the answer. */
export async function rereadOrder(db: Db, id: string): Promise<Order> {
  return detailOf(db, only(await selectHeader(db, id, false)));
}

export async function detailOf(db: Db, header: OrderHeader): Promise<Order> {
  const order = assemble(header, await linesOf(db, header));
  if (header.status === 'draft') return order;
  return {
    ...order,
    events: await eventsOf(db, 'order', header.id),
    // Planning a delivery accepts the order, so a submitted one has none.
    deliveries:
      header.status === 'submitted'
        ? []
        : await deliveriesOf(db, 'order_id', header.id),
  };
}
