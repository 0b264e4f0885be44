import { api, type Delivery } from '@outlet-link/domain';
import type { TestServer } from '@outlet-link/server/testing';

import {
  pizza,
  placeOrder,
  pudding,
  setLine,
} from '../../packages/server/test/ordering';

export const palletsOf = (count: number) =>
  Array.from({ length: count }, () => ({}));

/** Orders 5 cartons of 12 pizzas and 4 packs of 8 puddings, and plans them for this morning. */
export async function planDelivery(
  server: TestServer,
  email: string,
  plan: object = {},
): Promise<Delivery> {
  const order = await placeOrder(server.as(email), [
    await setLine(server, pizza, 5),
    await setLine(server, pudding, 4, 'pack'),
  ]);
  const date = server.clock.now().toISOString().slice(0, 10);
  return server.backOffice.call(api.planDelivery, {
    body: { orderId: order.id, date, slot: 'AM', pallets: [], ...plan },
  });
}

/** 4 cartons of each product, spread over the pallets. */
export async function planLarge(
  server: TestServer,
  email: string,
  ids: string[],
  palletCount: number,
) {
  const lines = ids.map(
    productId => ({ productId, unit: 'carton', qty: 4 }) as const,
  );
  const order = await placeOrder(server.as(email), lines);
  const pallets = Array.from({ length: palletCount }, (_, pallet) => ({
    lines: lines.filter((_, at) => at % palletCount === pallet),
  }));
  // Overdue, so that it is listed in either session.
  return server.backOffice.call(api.planDelivery, {
    body: { orderId: order.id, date: '2020-01-01', pallets },
  });
}

/** The delivery as the server has it, with its receipt if there is one. */
export async function onServer(server: TestServer, { id }: Delivery) {
  const delivery = await server.backOffice.call(api.delivery, {
    params: { id },
  });
  const receipt =
    delivery.receiptId &&
    (await server.backOffice.call(api.receipt, {
      params: { id: delivery.receiptId },
    }));
  return {
    receiptId: delivery.receiptId,
    status: delivery.status,
    pallets: delivery.pallets.map(pallet => pallet.status),
    counts:
      receipt && receipt.lines.map(line => [line.receivedQty, line.damagedQty]),
  };
}
