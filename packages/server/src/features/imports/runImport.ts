import {
  describeNote,
  type ImportReport,
  type TableKind,
} from '@outlet-link/domain';

import { sqlFailure } from '../../db/errors';
import { Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { Findings } from './findings';
import { type Job, type Planner, StoredDataChanged } from './job';
import { planAccounts } from './kinds/accounts';
import { planLocations } from './kinds/locations';
import { planPhotos } from './kinds/photos';
import { planProducts } from './kinds/products';
import { planSchedules } from './kinds/schedules';
import { planTransfers } from './kinds/transfers';
import { FileTooLarge, UnreadableFile } from './tables/unreadable';

const planners = {
  locations: planLocations,
  schedules: planSchedules,
  products: planProducts,
  accounts: planAccounts,
  transfers: planTransfers,
  photos: planPhotos,
} satisfies Record<TableKind | 'photos', Planner>;

export type ImportOptions = Partial<Pick<Job, 'dryRun' | 'progress'>>;

async function checkAndSave(plan: Planner, job: Job) {
  const save = await plan(job);
  if (job.dryRun || job.findings.hasErrors) return;
  await job.db.transaction(async tx => {
    await tx.query(
      `select pg_advisory_xact_lock(hashtext('outlet-link import'))`,
    );
    await save(tx);
  });
}

/** Saves all of a file or, refusing with `import_refused` and the report, none of it. */
export async function runImport(
  services: Services,
  kind: keyof typeof planners,
  file: Buffer,
  { dryRun = false, progress = () => {} }: ImportOptions = {},
): Promise<ImportReport> {
  const findings = new Findings();
  const job = { ...services, file, dryRun, findings, progress };
  await checkAndSave(planners[kind], job).catch((error: unknown) => {
    if (error instanceof FileTooLarge) {
      throw new Refusal('too_large', error.message);
    }
    if (error instanceof UnreadableFile) {
      findings.refuse({ message: error.message });
    } else if (
      error instanceof StoredDataChanged ||
      sqlFailure(error)?.code.startsWith('23')
    ) {
      // The check ran outside the transaction, and the constraints have the last word.
      findings.refuse({
        message: `The stored data changed during the import (${(error as Error).message}). Run it again`,
      });
    } else throw error;
  });

  const report = findings.finish();
  const [first] = report.errors;
  if (!first) return report;
  throw new Refusal(
    'import_refused',
    `Nothing was imported. ${describeNote(first)}`,
    { report: { ...report, passwords: [] } },
  );
}
