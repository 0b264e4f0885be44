import { setImmediate as otherRequests } from 'node:timers/promises';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import type { Db } from '../../db/database';
import type { Job } from './job';

const batchRows = 1_000;

export function* inBatches<Item>(
  items: readonly Item[],
  size = batchRows,
): Generator<Item[]> {
  for (let at = 0; at < items.length; at += size) {
    yield items.slice(at, at + size);
  }
}

export interface Upserts {
  /** Rows of the table, all with the same columns. */
  add(rows: Record<string, unknown>[]): void;
  save(tx: Db): Promise<void>;
}

/**
 * Rows waiting for the transaction, packed so that half a million take little
 * memory. A stored row gets only the columns that `updates` allows, so a change
 * made to its others since the check is not undone.
 */
export function upserts(
  job: Job,
  table: string,
  key: string[],
  updates: (column: string) => boolean,
): Upserts {
  const packed: { count: number; json: Buffer }[] = [];
  let columns: string[] = [];
  return {
    add(rows) {
      if (job.dryRun || job.findings.hasErrors) return;
      for (const batch of inBatches(rows)) {
        columns = Object.keys(batch[0] ?? {});
        const json = deflateRawSync(JSON.stringify(batch), { level: 1 });
        packed.push({ count: batch.length, json });
      }
    },
    async save(tx) {
      const assignments = columns
        .filter(column => !key.includes(column) && updates(column))
        .map(column => `${column} = excluded.${column}`);
      const statement = `insert into ${table} (${columns})
        select ${columns} from json_populate_recordset(null::${table}, $1::text::json)
        on conflict (${key}) do ${assignments.length > 0 ? `update set ${assignments}` : 'nothing'}`;
      let rows = 0;
      for (const { count, json } of packed) {
        await tx.query(statement, [inflateRawSync(json).toString()]);
        job.progress({ step: 'saving', rows: (rows += count) });
        await otherRequests();
      }
      // Prepared statements keep the plans that suited the table when it was small until it is analysed.
      if (rows >= batchRows) await tx.query(`analyze ${table}`);
    },
  };
}
