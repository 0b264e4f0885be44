import { expect, test } from 'vitest';

import { Database } from '@/db/database';

import { openSqlite } from './support/sqlite';

test('an urgent read passes the writes that wait, but never enters the one under way', async () => {
  const db = new Database(openSqlite());
  await db.write(tx => tx.script('CREATE TABLE counted (n)'));
  const addTwo = () =>
    db.write(async tx => {
      await tx.run('INSERT INTO counted VALUES (1)');
      await tx.run('INSERT INTO counted VALUES (2)');
    });
  const count = options =>
    db.read(
      async sql => (await sql.all('SELECT * FROM counted')).length,
      options,
    );

  const [, , ordinary, urgent] = await Promise.all([
    addTwo(),
    addTwo(),
    count({}),
    count({ urgent: true }),
  ]);
  expect({ urgent, ordinary }).toEqual({ urgent: 2, ordinary: 4 });
});
