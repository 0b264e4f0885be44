import { channelOf, type Line, type Order } from '@outlet-link/domain';

import { readProducts } from './catalogue';
import type { Account } from './core/account';
import { type Draft, draftOf } from './drafts';
import { type LineChange, productOf } from './lineChanges';
import { linesTakenBy, schedule } from './schedule';

export interface Repeat {
  draft: Draft;
  changes: LineChange[];
  unavailable: Line[];
  /** In the draft already. They keep the quantity that they have there. */
  present: Line[];
}

/** What ordering a past order again would do to today's draft. */
export function planRepeat(account: Account, order: Order): Promise<Repeat> {
  const channel = channelOf(order);
  return account.db.read(async sql => {
    const draft = (await draftOf(channel).read(sql, account)).data as Draft;
    const { data: stored } = await schedule.read(sql, account);
    const taken = linesTakenBy(channel, stored, account.profile.dcId);
    const products = await readProducts(
      sql,
      order.lines.map(line => line.productId),
    );
    const inDraft = new Set(draft.lines.map(line => line.productId));

    const repeat: Repeat = { draft, changes: [], unavailable: [], present: [] };
    for (const line of order.lines) {
      const today = products.get(line.productId);
      if (today && !(today.active && taken.includes(today.dcLine))) {
        repeat.unavailable.push(line);
      } else if (inDraft.has(line.productId)) {
        repeat.present.push(line);
      } else {
        // With the pack sizes of that time, so that a change since is flagged in the draft.
        repeat.changes.push({
          product: productOf(line),
          amount: line,
          seen: null,
        });
      }
    }
    return repeat;
  });
}
