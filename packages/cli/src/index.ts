#!/usr/bin/env node
import { Argument, Command } from 'commander';

import { api, exportKinds, tableKinds } from '@outlet-link/domain';

import { version } from '../../../package.json';
import { connect } from './client';
import { exportTable } from './export';
import { importPhotos } from './importPhotos';
import { importTable } from './importTable';
import { printable } from './terminal';

const program = new Command('outlet-link')
  .description('The server and back office of Outlet Link')
  .version(version)
  .addHelpText(
    'after',
    `
Settings, from the environment:
  HOST, PORT       where to serve (127.0.0.1, 3000)
  DATA_DIR         the data folder (./data; for the demo, ./demo-data)
  DATABASE_URL     a PostgreSQL database (the embedded one in DATA_DIR)
  BACK_OFFICE_KEY  the key of these commands (generated into DATA_DIR)
  WAREHOUSE_KEY    a key for a warehouse system (none)
  SERVER_URL       the server that these commands call (HOST and PORT)`,
  );

program
  .command('serve')
  .description('serve the API, and the app under /app/')
  .option('--demo', 'serve a demo chain, from a data folder of its own')
  .action(async ({ demo = false }) => {
    // Loaded here, so that the other commands start quickly.
    const { serve } = await import('./serve');
    await serve(demo);
  });

program
  .command('import')
  .description('create and update from a file, all or nothing')
  .addArgument(new Argument('<kind>').choices([...tableKinds, 'photos']))
  .argument('<file>', 'CSV or xlsx; for photos, a folder of SKU.jpg files')
  .option('--dry-run', 'show what would be created, updated and refused')
  .action((kind, file, { dryRun = false }) =>
    kind === 'photos'
      ? importPhotos(file, dryRun)
      : importTable(kind, file, dryRun),
  );

program
  .command('export')
  .description('write CSV to standard output')
  .addArgument(new Argument('<kind>').choices(exportKinds))
  .option('--from <date>', 'documents made on or after this day (UTC)')
  .option('--to <date>', 'documents made on or before this day (UTC)')
  .action(exportTable);

program
  .command('move-to-postgres')
  .description('copy the embedded database in DATA_DIR into DATABASE_URL')
  .action(async () => {
    const { moveToPostgres, readSettings } =
      await import('@outlet-link/server');
    const rows = await moveToPostgres(readSettings(process.env));
    console.log(
      `Copied ${rows} rows. Serve with the same DATA_DIR and DATABASE_URL.`,
    );
  });

const account = program
  .command('account')
  .description("reset, disable or enable a person's account");

account
  .command('reset <email>')
  .description('set a new password, shown once, and end all sign-ins')
  .action(async email => {
    const reset = await connect().call(api.resetAccount, { body: { email } });
    console.log(`New password for ${reset.email}: ${reset.password}`);
  });

account
  .command('disable <email>')
  .description('stop the account at once')
  .action(async email => {
    await connect().call(api.disableAccount, { body: { email } });
    console.log(`Disabled ${email}`);
  });

account
  .command('enable <email>')
  .description('let a disabled account work again')
  .action(async email => {
    await connect().call(api.enableAccount, { body: { email } });
    console.log(`Enabled ${email}`);
  });

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${printable((error as Error).message)}`);
  process.exitCode = 1;
}
