import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { api, dcLines, hasValidCheckDigit } from '@outlet-link/domain';

import { type DemoGuide, keepDemoCurrent } from '../src';
import { startTestServer, type TestServer } from '../src/testing';
import { editDraft, setLine } from './ordering';

/** A Sunday in Berlin, just after midnight on the day that the clocks go forward. */
const firstStart = '2027-03-27T23:05:00Z';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ chain: 'demo', now: firstStart });
});
afterAll(() => server.close());

const as = (who: string) => server.as(`${who}@example.com`);

async function start() {
  let guide: DemoGuide | undefined;
  const stop = await keepDemoCurrent(server.services, made => (guide = made));
  await stop();
  return guide!;
}

const shapeOf = ({ deliveries }: DemoGuide) =>
  deliveries.map(({ slot, palletCount }) => `${slot} ${palletCount}`).sort();
const daily = ['AM 0', 'AM 3', 'PM 14'];

test('every product has a picture and a valid barcode, in all five lines', async () => {
  const { items } = await as('riverside').call(api.products);
  expect(items.length).toBeGreaterThan(280);
  expect(new Set(items.map(each => each.dcLine))).toEqual(new Set(dcLines));
  expect(
    items.filter(
      each => !each.photoPaths[0] || !hasValidCheckDigit(each.barcode ?? '1'),
    ),
  ).toEqual([]);
  const name = items[0].photoPaths[0].split('/').at(-1)!;
  const { headers } = await as('riverside').send(api.photo, {
    params: { name },
  });
  expect(headers.get('content-type')).toBe('image/webp');
});

test('the first outlet has a past, and others have none', async () => {
  const { items } = await as('riverside').call(api.orders);
  expect(new Set(items.map(order => order.status))).toEqual(
    new Set(['submitted', 'accepted', 'picking', 'delivered', 'cancelled']),
  );
  expect(
    items.filter(order => Date.parse(order.updatedAt) > Date.parse(firstStart)),
  ).toEqual([]);
  for (const list of [
    api.usualItems,
    api.drafts,
    api.transfers,
    api.returns,
    api.writeOffs,
  ]) {
    expect((await as('riverside').call(list)).items).not.toEqual([]);
    expect((await as('meadow').call(list)).items).toEqual([]);
  }
  expect((await as('driver').call(api.currentDeliveries)).items).toHaveLength(
    5,
  );
  expect((await as('driver2').call(api.currentDeliveries)).items).toEqual([]);
});

test('a start replaces what was received, and adds nothing else', async () => {
  const first = await start();
  expect(shapeOf(first)).toEqual(daily);
  expect(await start()).toEqual(first);

  const { code, number } = first.deliveries[0];
  const pdf = await readFile(
    join(first.labelFolder, `${number}.pdf`),
    'latin1',
  );
  expect(pdf).toMatch(/^%PDF/);
  const { id } = await as('riverside').call(api.lookUpDelivery, {
    query: { code },
  });
  await as('riverside').call(api.createReceipt, {
    body: { id, deliveryId: id, session: 'AM', at: firstStart, lines: [] },
  });
  const next = await start();
  expect(shapeOf(next)).toEqual(daily);
  expect(next.deliveries.map(each => each.code)).not.toContain(code);
});

test("a new day brings deliveries and leaves a visitor's draft as it was", async () => {
  await editDraft(as('riverside'), [await setLine(server, 'FZ-4001', 7)]);
  const drafts = await as('riverside').call(api.drafts);
  server.clock.set('2027-04-02T15:00:00Z');
  expect(shapeOf(await start())).toEqual(daily);
  expect(await as('riverside').call(api.drafts)).toEqual(drafts);
});
