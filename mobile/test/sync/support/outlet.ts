import { randomUUID } from 'node:crypto';

import { hashSync } from '@node-rs/argon2';
import sharp from 'sharp';

import { draftOf, editDraft } from '@/data/drafts';
import { lineOf } from '@/data/lineChanges';
import { saveWriteOff } from '@/data/writeOffs';

export const pizza = '000417';
export const pudding = '000418';

export const photoOf = (background: string): Promise<Uint8Array> =>
  sharp({ create: { width: 16, height: 12, channels: 3, background } })
    .jpeg()
    .toBuffer();

let opened = 0;

/** An outlet with two buyers and no documents, so that tests can share a server. */
export async function openOutlet(server) {
  const code = `T${++opened}`;
  const [{ id }] = await server.sql(
    `insert into locations (code, name, type, time_zone, dc_id)
     select $1, $1, 'outlet', time_zone, id from locations where code = 'DC-N' returning id`,
    [code],
  );
  const emails = ['ana', 'ben'].map(name => `${name}.${opened}@example.com`);
  // A hash names its own cost, so this one makes signing in quick.
  const hash = hashSync(server.password, { memoryCost: 8, timeCost: 1 });
  const buyers = await server.sql(
    `insert into profiles (email, name, role, location_id, password_hash)
     select email, initcap(left(email, 3)), 'outlet', $2, $3 from unnest($1::text[]) email
     returning id, email`,
    [emails, id, hash],
  );
  const [ana, ben] = emails;
  return {
    id,
    ana,
    ben,
    emailOf: profileId => buyers.find(buyer => buyer.id === profileId).email,
    /** On the server, in order of arrival. */
    writeOffs: () =>
      server.sql(
        'select * from write_offs where location_id = $1 order by length(number), number',
        [id],
      ),
    async notes() {
      return (await this.writeOffs()).map(({ note }) => note);
    },
    uploads: () =>
      server.sql('select * from uploads where location_id = $1', [id]),
  };
}

export async function productOn(phone, sku) {
  const [{ body }] = await phone.sqlite.getAllAsync(
    'SELECT body FROM products WHERE sku_key = lower(?)',
    [sku],
  );
  return JSON.parse(body);
}

export function writeOffOf(product, note) {
  return {
    id: randomUUID(),
    reason: 'damaged' as const,
    note,
    lines: [lineOf(product, { unit: 'carton', qty: 2 })],
  };
}

/** Saves two cartons of pizza as damaged. The note tells one write-off from another. */
export async function writeOff(phone, note, photo = null) {
  const made = writeOffOf(await productOn(phone, pizza), note);
  await saveWriteOff(phone.account, made, photo);
  return made;
}

/** Sets a line of the Frozen draft as a buyer would. Null removes it. */
export async function setCartons(phone, product, qty) {
  const draft = await phone.read(draftOf('frozen'));
  const seen = draft.lines.find(line => line.productId === product.id) ?? null;
  const amount = qty && { unit: 'carton', qty };
  await editDraft(phone.account, draft, [{ product, amount, seen }]);
}
