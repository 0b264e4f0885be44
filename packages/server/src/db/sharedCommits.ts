import type { Db } from './database';
import { DatabaseUnavailable } from './errors';

/** A group works on one connection, so larger ones would leave PostgreSQL's cores idle. */
const largestGroup = 8;

// Well under PostgreSQL's second of waiting for a deadlock, so it is the group that gives way.
const limitWaiting = `set local lock_timeout = '100ms'`;

type Work<Result> = (tx: Db) => Promise<Result>;
type Transact = <Result>(work: Work<Result>) => Promise<Result>;

interface Member {
  work: Work<unknown>;
  settle(result: unknown): void;
}

async function workTogether(tx: Db, members: Member[]) {
  await tx.send(limitWaiting, []);
  const results = members.map(async ({ work }) => work(tx));
  // None may still be running when it is tried again.
  await Promise.allSettled(results);
  return Promise.all(results);
}

async function commitGroup(transact: Transact, members: Member[]) {
  if (members.length > 1) {
    try {
      const results = await transact(tx => workTogether(tx, members));
      members.forEach(({ settle }, index) => settle(results[index]));
      return;
    } catch (error) {
      // The commit may have got through, so nothing may be run again.
      if (error instanceof DatabaseUnavailable) {
        members.forEach(({ settle }) => settle(Promise.reject(error)));
        return;
      }
    }
  }
  members.forEach(({ work, settle }) => settle(transact(work)));
}

/**
 * Lets transactions that start in one turn of the event loop, each confined to
 * a different owner's rows, share their round trips and their commit. If any
 * fails or meets a lock, all are rolled back and each is run by itself.
 */
export function withSharedCommits(transact: Transact): Db['transaction'] {
  const groups: Map<string, Member>[] = [];

  function commitGroups() {
    for (const group of groups.splice(0)) {
      void commitGroup(transact, [...group.values()]);
    }
  }

  function groupFor(owner: string) {
    if (groups.length === 0) setImmediate(commitGroups);
    // Row locks would not keep two members with the same owner apart.
    let group = groups.find(
      each => each.size < largestGroup && !each.has(owner),
    );
    if (!group) groups.push((group = new Map()));
    return group;
  }

  return (work, { confinedTo: owner } = {}) =>
    owner
      ? new Promise(settle => groupFor(owner).set(owner, { work, settle }))
      : transact(work);
}
