import type { ImportProgress } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { Services } from '../../services';
import type { Findings } from './findings';

export interface Job extends Services {
  file: Buffer;
  dryRun: boolean;
  findings: Findings;
  /** Throws to stop the import, with nothing saved. */
  progress(update: ImportProgress): void;
}

/**
 * Checks a file against what is stored, writing nothing, and gives the step that
 * saves it. Only that step runs in a transaction, which holds up all other
 * requests on the embedded database.
 */
export type Planner = (job: Job) => Promise<(tx: Db) => Promise<void>>;

/** Between the check and the save. The message says what. */
export class StoredDataChanged extends Error {}
