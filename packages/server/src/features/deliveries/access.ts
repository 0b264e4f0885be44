import type { Db } from '../../db/database';
import { type Caller, isInScope } from '../../http/callers';
import { notFound } from '../../http/refusal';

/** The columns of a delivery that never change, and so can be read before any lock is held. */
export interface DeliveryFacts {
  id: string;
  orderId: string | null;
  toId: string | null;
  locationId: string;
  dcId: string;
  driverId: string | null;
  createdAt: string;
}

export const deliveryFacts =
  'd.id, d.order_id, d.to_id, d.location_id, d.dc_id, d.driver_id, d.created_at';

/** A manager also sees a transfer that is on its way to their DC. */
export const isSentFromOrTo = (
  caller: Caller,
  document: { locationId: string; dcId: string },
): boolean =>
  isInScope(caller, document) ||
  (caller.kind === 'dc_manager' && caller.dcId === document.locationId);

export const maySee = (caller: Caller, delivery: DeliveryFacts): boolean =>
  caller.kind === 'driver'
    ? delivery.driverId === caller.profileId
    : isSentFromOrTo(caller, delivery);

export async function findDelivery(
  db: Db,
  caller: Caller,
  id: string,
): Promise<DeliveryFacts> {
  const [delivery] = await db.query<DeliveryFacts>(
    `select ${deliveryFacts} from deliveries d where d.id = $1`,
    [id],
  );
  if (!delivery || !maySee(caller, delivery)) throw notFound('delivery');
  return delivery;
}
