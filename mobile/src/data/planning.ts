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
import { command } from './core/documents';
import { deliveries } from './deliveries';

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
  /** Its last delivery is planned already, so this one carries only what went missing. */
  isExtra: boolean;
  deliveriesSeen: number;
  /** The failed deliveries that a new one replaces. */
  replaces: DeliverySummary[];
  drivers: { id: string; name: string }[];
}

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

/** Never from the phone's copy: a form that began from old figures would ship the wrong quantities. */
export async function fetchUnshipped(
  { client }: Account,
  cargo: Cargo,
): Promise<Unshipped> {
  const [document, drivers] = await Promise.all([
    'orderId' in cargo
      ? client.call(api.order, { params: { id: cargo.orderId } })
      : client.call(api.transfer, { params: { id: cargo.toId } }),
    client.call(api.drivers, {}),
  ]);
  const carrying = await Promise.all(
    document.deliveries
      .filter(carriesGoods)
      .map(({ id }) => client.call(api.delivery, { params: { id } })),
  );
  return {
    number: document.number,
    ...('to' in document
      ? { destination: document.to, date: null, slot: null }
      : {
          destination: document.location,
          date: document.deliveryDate,
          slot: document.deliverySlot,
        }),
    lines: openLines(
      document.lines,
      carrying.flatMap(({ lines }) => lines),
    ),
    isExtra: !needsDelivery(document),
    deliveriesSeen: document.deliveries.length,
    replaces: document.deliveries.filter(
      each => !each.voided && each.status === 'failed',
    ),
    drivers: drivers.items,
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
