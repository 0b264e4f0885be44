import { type Db, only } from './database';

const rowsPerBatch = 5_000;

async function copyTable(from: Db, to: Db, table: string, columns: string) {
  await from.query(
    `declare batches cursor for select to_json(t)::text as row from ${table} t`,
  );
  for (;;) {
    const batch = await from.query<{ row: string }>(
      `fetch ${rowsPerBatch} from batches`,
    );
    if (batch.length === 0) break;
    await to.query(
      `insert into ${table} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [`[${batch.map(({ row }) => row).join()}]`],
    );
  }
  await from.query('close batches');
  const counted = await to.query<{ count: number }>(
    `select count(*) from ${table}`,
  );
  return only(counted).count;
}

/**
 * Replaces the rows and counters of one migrated database with another's, and
 * gives the number of rows. Both must be transactions.
 */
export async function copyDatabase(from: Db, to: Db): Promise<number> {
  const tables = await from.query<{ name: string; columns: string }>(
    `select quote_ident(table_name) as name, string_agg(quote_ident(column_name), ', ') as columns
     from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' group by table_name`,
  );
  // Rows may refer to later ones, so foreign keys are checked at the end, by adding them again.
  const foreignKeys = await to.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
            format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint where contype = 'f' and conrelid = any($1::text[]::regclass[])`,
    [tables.map(table => table.name)],
  );
  for (const { drop } of foreignKeys) await to.query(drop);

  let rows = 0;
  for (const { name, columns } of tables) {
    await to.query(`alter table ${name} disable trigger user`);
    await to.query(`delete from ${name}`);
    rows += await copyTable(from, to, name, columns);
    await to.query(`alter table ${name} enable trigger user`);
  }
  for (const { add } of foreignKeys) await to.query(add);

  const counters = await from.query<{ name: string; lastValue: number }>(
    'select quote_ident(sequencename) as name, last_value from pg_sequences where last_value is not null',
  );
  for (const { name, lastValue } of counters) {
    await to.query('select setval($1, $2)', [name, lastValue]);
  }
  await to.query(`analyze ${tables.map(table => table.name).join()}`);
  return rows;
}
