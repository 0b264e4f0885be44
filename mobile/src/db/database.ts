import { Mutex } from 'async-mutex';

import { i18n } from '@/i18n';

export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's connection that the app uses. */
export interface SqlDriver {
  execAsync(script: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
}

export interface Reader {
  all<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]>;
  one<Row>(statement: string, ...values: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  run(statement: string, ...values: SqlValue[]): Promise<void>;
  script(statements: string): Promise<void>;
  /** Names what was written, so that screens showing it read again after the commit. */
  changed(topic: string): void;
}

/** A write did not happen, most often because the phone is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(i18n.t('errors.storage'), { cause });
  }
}

const asStorageError = (cause: unknown): never => {
  throw new StorageError(cause);
};

type ChangeListener = (topics: ReadonlySet<string>) => void;

/**
 * One connection behind a mutex: expo-sqlite lets overlapping transactions mix
 * their statements. Calling `read` or `write` inside either would wait forever.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<ChangeListener>();
  private readonly reader: Reader;

  constructor(private readonly driver: SqlDriver) {
    const all = <Row>(statement: string, ...values: SqlValue[]) =>
      driver.getAllAsync<Row>(statement, values);
    this.reader = {
      all,
      one: async <Row>(statement: string, ...values: SqlValue[]) =>
        (await all<Row>(statement, ...values))[0],
    };
  }

  /**
   * No write can come between the statements of one `read`. An urgent one goes
   * ahead of all that wait, so it may miss a write that was begun before it.
   */
  read<Result>(
    work: (sql: Reader) => Promise<Result>,
    { urgent = false } = {},
  ): Promise<Result> {
    return this.mutex.runExclusive(() => work(this.reader), Number(urgent));
  }

  async write<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const topics = new Set<string>();
    const tx: Transaction = {
      ...this.reader,
      run: async (statement, ...values) => {
        await this.driver.runAsync(statement, values).catch(asStorageError);
      },
      script: statements =>
        this.driver.execAsync(statements).catch(asStorageError),
      changed: topic => topics.add(topic),
    };
    const result = await this.mutex.runExclusive(async () => {
      await tx.script('BEGIN IMMEDIATE');
      try {
        const outcome = await work(tx);
        await tx.script('COMMIT');
        return outcome;
      } catch (error) {
        // On a full disk SQLite may have rolled back already, and then refuses this.
        await this.driver.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    if (topics.size > 0) this.listeners.forEach(listener => listener(topics));
    return result;
  }

  onChange(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
