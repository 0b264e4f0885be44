import assert from 'node:assert/strict';

import { api } from '@outlet-link/domain';

import { NoAnswer, Superseded } from '@/api/errors';
import { draftOf } from '@/data/drafts';
import { requestReturn } from '@/data/returnWrites';
import { saveWriteOff } from '@/data/writeOffs';

import { openOutlet, photoOf, setCartons, writeOffOf } from '../support/outlet';
import { TestPhone } from '../support/phone';
import { Chance } from './chance';
import { Ledger, quantities } from './ledger';
import { armServer, LossyNetwork, refusedMark } from './network';

const turnsPerSeed = 24;
const frozen = draftOf('frozen');

/** A bad connection is the one failure that a user is meant to see here. */
function unlessUnanswered(error) {
  if (!(error instanceof NoAnswer || error instanceof Superseded)) throw error;
}

/** Two buyers share three phones at one new outlet. */
class Shift {
  private readonly chance;
  private readonly ledger = new Ledger();
  private readonly network;
  private readonly phones;
  private serial = 0;

  constructor(
    seed,
    private readonly world,
    private readonly outlet,
  ) {
    this.chance = new Chance(seed);
    this.network = new LossyNetwork(this.chance, world.count, write =>
      this.ledger.accepted(write),
    );
    this.phones = [0, 1, 2].map(number =>
      Object.assign(new TestPhone(world.server), {
        number,
        inFront: false,
        network: this.network.from(number),
      }),
    );
  }

  async run() {
    try {
      for (const phone of this.phones) await phone.start();
      for (let turn = 0; turn < turnsPerSeed; turn++) await this.takeTurn();
      await this.check(await this.settle());
    } finally {
      for (const phone of this.phones) await phone.kill();
      for (const phone of this.phones) phone.sqlite.close();
    }
  }

  private async takeTurn() {
    const { chance, world } = this;
    const phone = chance.oneOf(this.phones);
    if (chance.oneIn(12)) {
      world.count('expiry of all access tokens');
      world.server.clock.advance(16 * 60_000);
    }
    if (chance.oneIn(5)) await this.network.deliverLate();
    if (phone.phone.current && chance.oneIn(12)) {
      world.count('user switch');
      await phone.phone.signOut();
    }
    if (!phone.phone.current) {
      const email = chance.oneOf([this.outlet.ana, this.outlet.ben]);
      await this.signIn(phone, email).catch(unlessUnanswered);
    }
    if (!phone.phone.current) return;

    const action = chance.oneOf([
      ...Array(4).fill(this.editDraft),
      ...[this.writeOff, this.writeOff, this.requestReturn],
      ...[this.poll, this.toggleSignal, this.retryDraft],
    ]);
    const fatalStep = chance.oneIn(4) ? 1 + chance.below(60) : Infinity;
    const died = await phone.killedAtStep(fatalStep, async () => {
      const { sender } = phone.account.outbox;
      await action.call(this, phone);
      // Some edits are left to gather, and merge with the next.
      if (action !== this.editDraft || !chance.oneIn(3)) await sender.drain();
    });
    if (died) world.count('kill');
    await this.idle(phone, died);
  }

  /** One phone acts at a time, so that a seed plays out the same way again. */
  private async idle(phone, restarted) {
    if (restarted && phone.phone.current) await phone.send();
    await this.network.quiet();
  }

  private async signIn(phone, email) {
    phone.online = true;
    await phone.phone.signIn({ email, password: this.world.server.password });
    await phone.send();
  }

  private async editDraft(phone) {
    const product = this.chance.oneOf(this.world.products);
    const qty = this.chance.oneIn(6) ? null : ++this.serial;
    const { id } = phone.account.profile;
    const entry = this.ledger.edit(phone.number, id, product.id, qty);
    await setCartons(phone, product, qty);
    entry.confirmed = true;
  }

  private async saveDocument(phone, hasPhoto, save) {
    const note = `${++this.serial} ${this.chance.oneIn(8) ? refusedMark : 'plain'}`;
    const { id } = phone.account.profile;
    const entry = this.ledger.document(phone.number, id, note, hasPhoto);
    await save(writeOffOf(this.world.products[0], note));
    entry.confirmed = true;
  }

  private writeOff(phone) {
    const photo = this.chance.oneIn(3) ? this.world.photo : null;
    return this.saveDocument(phone, Boolean(photo), made =>
      saveWriteOff(phone.account, made, photo),
    );
  }

  private requestReturn(phone) {
    return this.saveDocument(phone, false, ({ id, note, lines, reason }) =>
      requestReturn(phone.account, {
        ...{ id, note, kind: 'to_dc' },
        lines: lines.map(line => ({ ...line, reason })),
      }),
    );
  }

  private poll(phone) {
    return frozen.refresh(phone.account).catch(unlessUnanswered);
  }

  private toggleSignal(phone) {
    phone.online = !phone.online;
    if (!phone.online) this.world.count('loss of signal');
    phone.phone.connectionChanged(phone.online);
  }

  private async retryDraft(phone) {
    const { outbox } = phone.account;
    for (const item of await phone.outbox()) {
      if (item.kind === 'draft' && item.problem) await outbox.retry(item);
    }
  }

  /** The network mends, and each author comes back to each phone. Gives what is left on the phones. */
  private async settle() {
    this.network.calm = true;
    await this.network.deliverLate();
    const left = [];
    for (const phone of this.phones) {
      const authors = await phone.sqlite.getAllAsync(
        'SELECT DISTINCT author_id AS id FROM outbox',
        [],
      );
      for (const { id } of authors) {
        await this.comeBack(phone, this.outlet.emailOf(id));
        await this.retryDraft(phone);
        for (const { payload, problem } of await phone.outbox()) {
          left.push({ note: payload.note, reason: problem?.detail });
        }
      }
    }
    return left;
  }

  private async comeBack(phone, email) {
    phone.online = true;
    if (phone.state.session.profile?.email === email) await phone.send();
    // A refresh that arrived late may have ended the sign-in.
    if (phone.state.session.profile?.email === email) return;
    await phone.phone.signOut();
    await this.signIn(phone, email);
  }

  private async check(left) {
    const { ledger, outlet } = this;
    const { server } = this.world;
    const returns = await server.sql(
      'select * from returns where location_id = $1 order by length(number), number',
      [outlet.id],
    );
    ledger.checkDocuments([await outlet.writeOffs(), returns], left);
    ledger.checkEdits();

    const [draft] = (await server.as(outlet.ana).call(api.drafts)).items;
    assert.deepEqual(quantities(draft), ledger.draft);
    for (const phone of this.phones) {
      const email = phone.state.session.profile?.email ?? outlet.ana;
      phone.online = true;
      if (phone.phone.current) await this.poll(phone);
      if (!phone.phone.current) {
        await this.signIn(phone, email);
        await this.poll(phone);
      }
      const shown = await phone.read(frozen);
      assert.deepEqual(shown.lines, draft?.lines ?? [], 'A draft differs');
    }
  }
}

/** Plays each seed against the real server, and rejects at the first that breaks a promise. Gives the faults injected. */
export async function simulate(server, seeds: Iterable<number>) {
  armServer(server);
  const injected: Record<string, number> = {};
  const { items } = await server.as('riverside@example.com').call(api.products);
  const world = {
    server,
    products: items.filter(({ dcLine }) => dcLine === 'frozen'),
    photo: await photoOf('red'),
    count: fault => (injected[fault] = (injected[fault] ?? 0) + 1),
  };
  for (const seed of seeds) {
    await new Shift(seed, world, await openOutlet(server))
      .run()
      .catch(cause => {
        throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
      });
  }
  return injected;
}
