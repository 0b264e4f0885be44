import { execFileSync, spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { api, printedCode } from '@outlet-link/domain';

import { renderLabels } from '../src/features/labels/render';
import { useChain } from './logistics';
import { refusalOf } from './ordering';

const chain = useChain();
const hasPoppler = !spawnSync('pdftotext', ['-v']).error;

const print = ({ id }, query = {}, client = chain.manager) =>
  client.send(api.deliveryLabels, { params: { id }, query });

const pageSizes = (pdf: Buffer) =>
  [
    ...pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g),
  ].map(([, ...points]) =>
    points.map(each => Math.round((Number(each) * 25.4) / 72)).join('x'),
  );

const pagesOf = (pdf: Buffer) =>
  execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
  })
    .split('\f')
    .map(page => page.replace(/\s+/g, ' '));

test('prints the note, then four labels to an A4 sheet or one to a sticker', async () => {
  const delivery = await chain.plan({ pallets: Array(14).fill({}) });
  const a4 = await print(delivery);
  expect(a4.headers.get('content-type')).toBe('application/pdf');
  expect(pageSizes(a4.bytes)).toEqual(Array(5).fill('210x297'));
  const sizes = async only =>
    pageSizes((await print(delivery, { paper: '100x150', only })).bytes);
  expect(await sizes('labels')).toEqual(Array(14).fill('100x150'));
  expect(await sizes('note')).toEqual(['100x150']);
});

test("refuses another DC's delivery, a void one, and labels for no pallets", async () => {
  const delivery = await chain.plan();
  expect(refusalOf(await print(delivery, {}, chain.coldManager))).toBe(
    '404 not_found',
  );
  expect(refusalOf(await print(delivery, { only: 'labels' }))).toBe(
    '422 invalid_request',
  );
  await chain.withdraw(delivery);
  expect(refusalOf(await print(delivery))).toBe('409 delivery_void');
});

test.runIf(hasPoppler)(
  'shows the typed code, the count, and accented and Cyrillic names',
  async () => {
    const name = 'Берёзка (Łódź) \\ 5';
    await chain.server.sql(
      `update locations set name = $1 where code = '001'`,
      [name],
    );
    const delivery = await chain.plan({ pallets: Array(14).fill({}) });
    const [note, , , third] = pagesOf(
      (await print(delivery, { paper: '100x150' })).bytes,
    );
    for (const text of [
      name,
      printedCode(delivery.qrCode),
      'Crème brûlée 2 × 100 g 4 packs 4 packs 32',
    ]) {
      expect(note).toContain(text);
    }
    expect(third).toContain(
      `001 ${name} ${printedCode(delivery.pallets[2].qrCode)} 3 of 14`,
    );
  },
);

test.runIf(hasPoppler)(
  'loses none of 2,000 lines and 200 pallets',
  async () => {
    const delivery = await chain.plan({ pallets: Array(200).fill({}) });
    const lines = Array.from({ length: 2_000 }, (_, at) => ({
      ...delivery.lines[0],
      sku: `S-${at}`,
      name: 'Long name '.repeat(1 + (at % 30)),
    }));
    const text = pagesOf(
      await renderLabels({ ...delivery, lines }, { paper: 'a4' }),
    ).join(' ');
    expect(text.match(/\bS-\d+/g)).toEqual(lines.map(line => line.sku));
    expect(new Set(text.match(/\d+ of 200/g)).size).toBe(200);
  },
);
