import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { idsOf, piecesOfLines, useChain } from './logistics';
import { refusalOf, statusesOf } from './ordering';

const chain = useChain();

async function importTransfer(number: string, to: string) {
  const rows = [
    'number,from,to,sku,unit,qty',
    `${number},001,${to},GR-2001,carton,3`,
    `${number},001,${to},NF-5001,pack,2`,
  ];
  await chain.server.backOffice.call(api.importTable, {
    params: { kind: 'transfers' },
    upload: Buffer.from(rows.join('\n')),
  });
  const { items } = await chain.server.warehouse.call(api.transfers);
  return items.find(item => item.number === number);
}
const read = ({ id }, client = chain.manager) =>
  client.call(api.transfer, { params: { id } });

test('a transfer is outgoing for its sender and incoming for its receiver, with the same lines', async () => {
  const transfer = await importTransfer('TO-1', '002');
  const list = async (client, query) =>
    idsOf(await client.call(api.transfers, { query }));
  expect(await list(chain.outlet, { direction: 'outgoing' })).toEqual([
    transfer.id,
  ]);
  expect(await list(chain.outlet, { direction: 'incoming' })).toEqual([]);
  expect(
    await list(chain.hill, { direction: 'incoming', status: 'open' }),
  ).toEqual([transfer.id]);
  expect(await list(chain.manager, {})).toEqual([transfer.id]);
  expect(await list(chain.manager, { status: 'received' })).toEqual([]);
  expect(await list(chain.coldManager, {})).toEqual([]);

  const detail = await read(transfer, chain.outlet);
  expect(piecesOfLines(detail)).toEqual([60, 12]);
  expect(await read(transfer, chain.hill)).toEqual(detail);
  expect(
    refusalOf(
      await chain.coldManager.send(api.transfer, {
        params: { id: transfer.id },
      }),
    ),
  ).toBe('404 not_found');
});

test('departure puts it in transit, and only the receipt makes it received', async () => {
  chain.server.clock.set('2027-01-06T23:30:00Z');
  let transfer = await importTransfer('TO-2', '002');
  async function expectChange(status) {
    const { version } = transfer;
    transfer = await read(transfer);
    expect([transfer.status, transfer.version > version]).toEqual([
      status,
      true,
    ]);
  }
  const delivery = await chain.plan({ toId: transfer.id });
  expect(delivery).toMatchObject({
    date: '2027-01-07',
    slot: 'AM',
    reference: 'TO-2',
    channel: null,
    location: { code: '002' },
  });
  await expectChange('open');
  await chain.move(delivery, 'departed');
  await expectChange('in_transit');
  await chain.move(delivery, 'delivered');
  await expectChange('in_transit');
  expect(refusalOf(await chain.receive(delivery))).toBe('404 not_found');
  const { body: receipt } = await chain.receive(delivery, {}, chain.hill);
  await expectChange('received');
  expect(statusesOf(await read(transfer))).toEqual([
    'open',
    'in_transit',
    'received',
  ]);
  expect((await read(transfer)).deliveries).toMatchObject([
    { receiptId: receipt.id },
  ]);
});

test('a transfer to a DC is received by its manager', async () => {
  chain.server.clock.set('2027-01-06T12:00:00Z');
  const transfer = await importTransfer('TO-3', 'DC-C');
  const delivery = await chain.plan({ toId: transfer.id });
  expect(delivery.slot).toBe('PM');
  expect((await chain.receive(delivery, {}, chain.coldManager)).status).toBe(
    200,
  );
  expect((await read(transfer, chain.coldManager)).status).toBe('received');
});
