import type { Reader } from '@/db/database';

import type { Account } from './account';

export interface Stored<Data> {
  /** Undefined until the phone has it. */
  data: Data | undefined;
  /** When the server last confirmed it. */
  checkedAt?: number;
  hasMore?: boolean;
}

/** Something that screens show: how to read it on the phone, and how to bring it up to date. */
export interface Source<Data> {
  /** Equal keys mean equal data. */
  key: string;
  /** It is read again whenever a write names one of these. */
  topics: readonly string[];
  read(sql: Reader, account: Account): Promise<Stored<Data>>;
  /** Sources with the same origin are refreshed by the same request. */
  origin?: string;
  refresh?(account: Account): Promise<void>;
  loadMore?(account: Account): Promise<void>;
}

/** Data that only the phone has. */
export function localSource<Data>(
  key: string,
  topics: readonly string[],
  read: (sql: Reader, account: Account) => Promise<Data>,
): Source<Data> {
  return {
    key,
    topics,
    read: async (sql, account) => ({ data: await read(sql, account) }),
  };
}

/** Builds on another source, typically to lay waiting items over the server's rows. */
export function derivedSource<Base, Data>(
  base: Source<Base>,
  name: string,
  topics: readonly string[],
  derive: (
    data: Base | undefined,
    sql: Reader,
    account: Account,
  ) => Promise<Data | undefined>,
): Source<Data> {
  return {
    ...base,
    key: `${base.key} ${name}`,
    topics: [...base.topics, ...topics],
    async read(sql, account) {
      const stored = await base.read(sql, account);
      return { ...stored, data: await derive(stored.data, sql, account) };
    },
  };
}

export async function readNow<Data>(
  account: Account,
  source: Source<Data>,
): Promise<Data | undefined> {
  return (await account.db.read(sql => source.read(sql, account))).data;
}
