import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { api } from '@outlet-link/domain';

import { useChain } from './logistics';
import { editDraft, pizza, setLine } from './ordering';

const chain = useChain();
const at = (berlinTime: string) =>
  chain.server.clock.set(`2027-01-${berlinTime}+01:00`);

test("counts today's orders either side of the cut-off, by the DC's clock", async () => {
  for (const time of [
    '05T23:59:59',
    '06T00:00:00',
    '06T13:59:59',
    '06T14:00:00',
  ]) {
    at(time);
    await chain.order();
  }
  await chain.outlet.call(api.cancelOrder, {
    params: { id: (await chain.order()).id },
  });
  await chain.plan();
  await editDraft(chain.outlet, [await setLine(chain.server, pizza, 1)]);
  // 11:15 in Lisbon, where the Cold Store's cut-off is 11:30.
  at('06T12:15:00');
  await chain.order(chain.hill);

  at('06T23:59:59');
  const north = await chain.manager.call(api.dashboard);
  expect(north).toMatchObject({
    date: '2027-01-06',
    weekStart: '2027-01-04',
    ordersToAccept: 4,
  });
  expect(north.lines.map(Object.values)).toEqual([
    ['grocery', 0, 0],
    ['non_food', 0, 0],
    ['eggs', 0, 0],
    ['frozen', 2, 2],
    ['fruit_veg', 0, 0],
    ['van_sales', 0, 0],
  ]);
  const cold = await chain.coldManager.call(api.dashboard);
  expect(cold.lines.map(Object.values)).toEqual([
    ['frozen', 1, 0],
    ['van_sales', 0, 0],
  ]);
});

test("sums the week's write-offs in pieces from Monday, and counts waiting returns", async () => {
  const lines = [
    { ...(await setLine(chain.server, pizza, 1)), reason: 'excess' as const },
  ];
  for (const [time, reason] of [
    ['03T23:59:59', 'damaged'],
    ['04T00:00:00', 'damaged'],
    ['06T10:00:00', 'expired'],
    ['10T23:00:00', 'expired'],
  ] as const) {
    at(time);
    await chain.hill.call(api.createWriteOff, {
      body: { id: randomUUID(), reason, lines },
    });
  }
  // Saved last week with no signal.
  await chain.hill.call(api.createWriteOff, {
    body: {
      id: randomUUID(),
      reason: 'damaged',
      lines,
      at: '2027-01-02T12:00:00Z',
    },
  });
  for (const moves of [0, 0, 0, 1, 1, 2]) {
    const id = randomUUID();
    await chain.outlet.call(api.createReturn, {
      body: { id, kind: 'outlet', lines },
    });
    if (moves > 0)
      await chain.manager.call(api.moveReturn, {
        params: { id },
        body: { status: 'approved' },
      });
    if (moves > 1)
      await chain.driver.call(api.moveReturn, {
        params: { id },
        body: { status: 'collected' },
      });
  }

  expect(await chain.manager.call(api.dashboard)).toMatchObject({
    returnsToDecide: 3,
    returnsAwaitingCollection: 2,
    returnsToComplete: 1,
    writeOffs: [
      { reason: 'damaged', pieces: 12 },
      { reason: 'expired', pieces: 24 },
      { reason: 'unsellable', pieces: 0 },
    ],
  });
  expect(await chain.coldManager.call(api.dashboard)).toMatchObject({
    returnsToDecide: 0,
    writeOffs: Array(3).fill({ pieces: 0 }),
  });
});
