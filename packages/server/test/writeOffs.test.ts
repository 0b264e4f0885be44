import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { api, limits } from '@outlet-link/domain';

import { previewPhoto, savePhoto } from '../src/features/media/store';
import { runUpkeep } from '../src/start';
import { day } from '../src/time';
import { idsOf, piecesOfLines, useChain } from './logistics';
import { pizza, refusalOf, setLine } from './ordering';

const chain = useChain();

const picture = (width = 64, height = 48, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

function upload(bytes: Buffer, client = chain.outlet, key?: string) {
  const form = new FormData();
  form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), '../photo.jpg');
  return client.send(api.uploadPhoto, { upload: form, key });
}

const download = (path: string, client = chain.outlet, query = {}) =>
  client.send(api.photo, {
    params: { name: path.replace('/media/', '') },
    query,
  });

const storedFiles = () =>
  readdir(chain.server.services.settings.photoDir, { recursive: true });

describe('photos', () => {
  test('are turned upright, shrunk, and stripped of their location', async () => {
    const sideways = await picture(3000, 1500)
      .composite([
        {
          input: await picture(300, 300, 'red').png().toBuffer(),
          top: 0,
          left: 0,
        },
      ])
      .withExif({
        IFD0: { Make: 'Pocketphone' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' },
      })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(sideways.includes('Pocketphone')).toBe(true);
    const { path } = (await upload(sideways)).body;

    for (const [size, width, height] of [
      ['full', 1024, 2048],
      ['thumb', 200, 400],
    ] as const) {
      const { bytes, headers } = await download(path, chain.outlet, { size });
      const { exif, xmp, orientation, ...facts } =
        await sharp(bytes).metadata();
      expect([facts.width, facts.height, exif, xmp, orientation]).toEqual([
        width,
        height,
        undefined,
        undefined,
        undefined,
      ]);
      const [red] = await sharp(bytes)
        .extract({ left: width - 5, top: 5, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(red).toBeGreaterThan(200);
      expect(headers.get('content-type')).toBe('image/jpeg');
      expect(headers.get('cache-control')).toMatch(
        /^private, max-age=\d+, immutable/,
      );
    }
  });

  test('are judged by their bytes and size, and a refused one leaves no file', async () => {
    const jpeg = await picture(900, 900).jpeg().toBuffer();
    const padded = size => Buffer.concat([jpeg], size);
    expect((await upload(padded(limits.photoBytes))).status).toBe(200);
    const before = await storedFiles();
    const faults = [
      [padded(limits.photoBytes + 1), '413 too_large', '5 MB'],
      [padded(2 * limits.photoBytes), '413 too_large', '5 MB'],
      [
        await picture(8000, 6300).jpeg().toBuffer(),
        '413 too_large',
        '50 megapixels',
      ],
      [
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
        '415 unsupported_media',
        'JPEG',
      ],
      [
        Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
        '415 unsupported_media',
        'JPEG',
      ],
      [Buffer.alloc(0), '415 unsupported_media', 'JPEG'],
      [jpeg.subarray(0, 20), '415 unsupported_media', 'damaged'],
      [jpeg.subarray(0, jpeg.length / 2), '415 unsupported_media', 'damaged'],
    ] as const;
    for (const [bytes, refusal, cause] of faults) {
      const reply = await upload(bytes);
      expect([refusalOf(reply), reply.body.detail]).toEqual([
        refusal,
        expect.stringContaining(cause),
      ]);
    }
    expect(await storedFiles()).toEqual(before);
  });

  test.each([
    ['image/jpeg', 'abc', '415 unsupported_media'],
    ['multipart/form-data', 'abc', '400 malformed_request'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\nabc',
      '400 malformed_request',
    ],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="a"\r\n\r\nabc\r\n--b--\r\n',
      '422 invalid_request',
    ],
  ])(
    'a body that is no form with a file is refused: %s, %#',
    async (type, body, refusal) => {
      const reply = await chain.outlet.send(api.uploadPhoto, {
        upload: body,
        headers: { 'content-type': type },
      });
      expect(refusalOf(reply)).toBe(refusal);
    },
  );

  test('the same upload twice at once is one photo, and its key fits no other', async () => {
    const bytes = await picture(70, 70).png().toBuffer();
    const [a, b] = await Promise.all([
      upload(bytes, chain.outlet, 'once'),
      upload(bytes),
    ]);
    expect(a.body).toEqual(b.body);
    expect(
      (await storedFiles()).filter(file =>
        file.includes(a.body.path.slice(-20)),
      ),
    ).toHaveLength(2);
    const other = await upload(
      await picture(71, 71).png().toBuffer(),
      chain.outlet,
      'once',
    );
    expect(refusalOf(other)).toBe('422 idempotency_key_reused');
  });

  test("a write-off's is for its outlet and DC; a product's for anyone signed in", async () => {
    const bytes = await picture().ensureAlpha(0.5).png().toBuffer();
    const { server, outlet, manager, hill, driver, coldManager } = chain;
    const statuses = (path: string) =>
      Promise.all(
        [outlet, manager, hill, driver, coldManager, server.anonymous].map(
          async client => (await download(path, client)).status,
        ),
      );
    const { path } = (await upload(bytes)).body;
    expect((await upload(bytes, hill)).body.path).not.toBe(path);
    expect(await statuses(path)).toEqual([200, 200, 404, 404, 404, 401]);

    const productPhoto = await savePhoto(
      server.services.settings.photoDir,
      bytes,
      'product',
    );
    expect(await previewPhoto(bytes, 'product')).toBe(productPhoto);
    expect(await statuses(productPhoto)).toEqual([
      200, 200, 200, 200, 200, 401,
    ]);
    expect(
      (await sharp((await download(productPhoto)).bytes).metadata()).hasAlpha,
    ).toBe(true);
    for (const name of [
      `product-/../${path.slice(7)}`,
      `product-${'0'.repeat(32)}.jpg`,
    ]) {
      expect(refusalOf(await download(name, hill))).toBe('404 not_found');
    }
  });
});

describe('write-offs', () => {
  const input = async (more = {}) => ({
    id: randomUUID(),
    reason: 'damaged' as const,
    lines: [await setLine(chain.server, pizza, 3, 'piece')],
    ...more,
  });
  const send = (body, client = chain.outlet) =>
    client.send(api.createWriteOff, { body });

  test('take any unit and inactive products, and keep the pieces that their author saw', async () => {
    const photoPath = (await upload(await picture().jpeg().toBuffer())).body
      .path;
    const seen = {
      ...(await setLine(chain.server, pizza, 2)),
      piecesPerPack: 3,
      packsPerCarton: 2,
    };
    const lines = [seen, await setLine(chain.server, 'GR-2002', 500, 'pack')];
    const { body } = await send(
      await input({ lines, photoPath, note: ' Dropped ' }),
    );
    expect(piecesOfLines(body)).toEqual([12, 3000]);
    expect(body).toMatchObject({
      photoPath,
      note: 'Dropped',
      totalPieces: 3012,
      createdByName: 'Riverside Buyer',
    });

    const seenBy = async client => [
      (await client.send(api.writeOff, { params: { id: body.id } })).status,
      idsOf(await client.call(api.writeOffs)).includes(body.id),
    ];
    for (const client of [chain.outlet, chain.manager])
      expect(await seenBy(client)).toEqual([200, true]);
    for (const client of [chain.hill, chain.coldManager])
      expect(await seenBy(client)).toEqual([404, false]);
  });

  test.each([
    ['two days ago', -2 * day, -2 * day],
    ['tomorrow', day, 0],
    ['a year ago', -365 * day, 0],
  ])(
    'saved %s by the phone, keep a plausible time beside their arrival',
    async (_, claimed, kept) => {
      const fromNow = ms =>
        new Date(+chain.server.clock.now() + ms).toISOString();
      const body = await input();
      const made = (await send({ ...body, at: fromNow(claimed) })).body;
      expect(made).toMatchObject({ at: fromNow(kept), createdAt: fromNow(0) });
      // Release 1.0 sends no time, and its repeat is the same write-off.
      expect((await send(body)).body).toEqual(made);
    },
  );

  test('from before the time was kept show their arrival', async () => {
    const { id, createdAt } = (await send(await input())).body;
    await chain.server.sql('update write_offs set at = null where id = $1', [
      id,
    ]);
    const read = await chain.outlet.call(api.writeOff, { params: { id } });
    expect(read.at).toBe(createdAt);
  });

  test('the same id again is the same write-off, and cannot be edited or read through it', async () => {
    const body = await input();
    const [a, b] = await Promise.all([send(body), send(body)]);
    expect([a.status, a.body]).toEqual([200, b.body]);
    expect(refusalOf(await send({ ...body, reason: 'expired' }))).toBe(
      '409 id_in_use',
    );
    expect(refusalOf(await send(body, chain.hill))).toBe('409 id_in_use');
  });

  test("refuse another outlet's photo or name, and an unknown product", async () => {
    const theirs = (await upload(await picture().jpeg().toBuffer(), chain.hill))
      .body.path;
    const faults = [
      [{ photoPath: theirs }, '422 photo_missing'],
      [{ locationId: await chain.server.idOf('002') }, '403 wrong_location'],
      [
        { lines: [{ productId: randomUUID(), unit: 'piece', qty: 1 }] },
        '422 unknown_product',
      ],
      [{ lines: [] }, '422 invalid_request'],
    ] as const;
    for (const [fault, refusal] of faults)
      expect(refusalOf(await send(await input(fault)))).toBe(refusal);
  });

  // Last, since the months that pass end the other accounts' sign-ins.
  test('may follow their photo by months, and a photo that none names is then deleted', async () => {
    const uploadOf = async colour =>
      (await upload(await picture(9, 9, colour).jpeg().toBuffer())).body.path;
    const wait = async days => {
      chain.server.clock.advance(days * day);
      await runUpkeep(chain.server.services);
    };
    const filesOf = async path =>
      (await storedFiles()).filter(file =>
        file.endsWith(path.replace('/media/', '')),
      ).length;
    const paths = await Promise.all(['gold', 'navy', 'plum'].map(uploadOf));
    const [named, abandoned] = paths;

    await wait(119);
    expect((await send(await input({ photoPath: named }))).status).toBe(200);
    await uploadOf('plum');
    await wait(2);
    expect(await Promise.all(paths.map(filesOf))).toEqual([2, 0, 2]);
    expect(refusalOf(await send(await input({ photoPath: abandoned })))).toBe(
      '422 photo_missing',
    );
    expect((await download(await uploadOf('navy'))).status).toBe(200);
  });
});
