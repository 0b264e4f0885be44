import { api, channelOf, type Order, type Unit } from '@outlet-link/domain';

import type { TestClient, TestServer } from '../src/testing';

export const pizza = '000417';
export const pudding = '000418';
export const spaghetti = 'GR-2001';

/** Wednesday, at 10:00 in Berlin. */
export const morning = '2027-01-06T09:00:00Z';

export const setLine = async (
  server: TestServer,
  sku: string,
  qty: number,
  unit: Unit = 'carton',
) => ({ productId: await server.idOf(sku), unit, qty });

export const editDraft = (
  client: TestClient,
  changes,
  { channel = 'frozen', ...rest }: Record<string, unknown> = {},
) =>
  client.call(api.editDraft, {
    params: { channel },
    body: { changes, ...rest },
  } as never);

/** The request that submits a draft for the window that its outlet is shown now. */
export async function submissionOf(client: TestClient, draft: Order) {
  const { lines } = await client.call(api.schedule);
  const { deliveryDate, deliverySlot } = lines.find(
    line => line.dcLine === channelOf(draft),
  ).windows[0];
  return {
    params: { id: draft.id },
    body: { version: draft.version, deliveryDate, deliverySlot },
  };
}

export const submit = async (client: TestClient, draft: Order) =>
  client.call(api.submitOrder, await submissionOf(client, draft));

export const placeOrder = async (
  client: TestClient,
  changes,
  channel = 'frozen',
) => submit(client, await editDraft(client, changes, { channel }));

export const statusesOf = (document: { events: { status: string }[] }) =>
  document.events.map(event => event.status);

export const refusalOf = ({ status, body }) => `${status} ${body?.code}`;

/** Leaves the outlet with no draft, as at the start. */
export async function discardDrafts(client: TestClient) {
  for (const { id, version } of (await client.call(api.drafts)).items) {
    await client.call(api.discardDraft, { params: { id }, body: { version } });
  }
}
