import {
  api,
  type Delivery,
  type DeliveryPlan,
  type DeliverySummary,
  type LocationName,
  type OpenLine,
  openLines,
  type Order,
  type Slot,
  type Transfer,
} from '@outlet-link/domain';

import type { Account } from './core/account';
import { command, readDetails, refreshDetail } from './core/documents';
import { replySource } from './core/replies';
import { derivedSource, readNow, type Source } from './core/source';
import { deliveries } from './deliveries';
import { orderDetail } from './orders';
import { transferDetail } from './transfers';

/** The order or the transfer that a delivery carries. */
export type Cargo = { orderId: string } | { toId: string };

export const cargoOf = ({ orderId, toId }: DeliverySummary): Cargo =>
  orderId ? { orderId } : { toId: toId as string };

export interface Unshipped {
  number: string;
  destination: LocationName;
  /** An order's window. A transfer has none. */
  date: string | null;
  slot: Slot | null;
  lines: OpenLine[];
  /** The failed deliveries that a new one replaces. */
  replaces: DeliverySummary[];
  drivers: { id: string; name: string }[];
}

const drivers = replySource(api.drivers, {});

const carriesGoods = ({ voided, status }: DeliverySummary): boolean =>
  !voided && status !== 'failed';

/** Whether an order or a transfer still lacks its last delivery. */
export function needsDelivery(document: Order | Transfer): boolean {
  const isClosed = ['cancelled', 'delivered', 'received'].includes(
    document.status,
  );
  return (
    !isClosed &&
    !document.deliveries.some(each => carriesGoods(each) && !each.partial)
  );
}

const carryingIds = (document: Order | Transfer | undefined): string[] =>
  document?.deliveries.filter(carriesGoods).map(({ id }) => id) ?? [];

/** All that the form for a delivery starts from. */
export function unshipped(cargo: Cargo): Source<Unshipped> {
  const source: Source<Order | Transfer> =
    'orderId' in cargo
      ? orderDetail(cargo.orderId)
      : transferDetail(cargo.toId);
  return {
    ...derivedSource(
      source,
      'unshipped',
      [deliveries.name, ...drivers.topics],
      async (document, sql, account) => {
        const ids = carryingIds(document);
        const carrying = await readDetails(sql, account.scope, deliveries, ids);
        const { data: staff } = await drivers.read(sql, account);
        if (!document || !staff || carrying.length < ids.length)
          return undefined;
        const shipped = carrying.flatMap(({ detail }) => detail.lines);
        return {
          number: document.number,
          ...('to' in document
            ? { destination: document.to, date: null, slot: null }
            : {
                destination: document.location,
                date: document.deliveryDate,
                slot: document.deliverySlot,
              }),
          lines: openLines(document.lines, shipped),
          replaces: document.deliveries.filter(
            each => !each.voided && each.status === 'failed',
          ),
          drivers: staff.items,
        };
      },
    ),
    origin: `${source.origin} unshipped`,
    async refresh(account) {
      await Promise.all([
        source.refresh?.(account),
        drivers.refresh?.(account),
      ]);
      const ids = carryingIds(await readNow(account, source));
      await Promise.all(ids.map(id => refreshDetail(account, deliveries, id)));
    },
  };
}

/** `attemptId` stays the same while the form is open, so that trying again after a lost reply plans nothing twice. */
export function planDelivery(
  account: Account,
  plan: DeliveryPlan,
  attemptId: string,
): Promise<Delivery> {
  return command(
    account,
    deliveries,
    api.planDelivery,
    { body: plan },
    attemptId,
  );
}

export function withdrawDelivery(
  account: Account,
  id: string,
): Promise<Delivery> {
  return command(account, deliveries, api.withdrawDelivery, { params: { id } });
}
