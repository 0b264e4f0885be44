import { z } from 'zod';

import { date } from '../fields';
import {
  exportKinds,
  type ImportProgress,
  type ImportReport,
  importReport,
  tableKinds,
} from '../imports';
import type { Problem } from '../problems';
import type { Endpoint } from './endpoint';

/** A line of the reply to `importTableWithProgress`. */
export type ImportLine =
  | { progress: ImportProgress }
  | { report: ImportReport }
  | { problem: Problem };

const dryRun = z.object({ dryRun: z.stringbool().default(false) });

const tableUpload = {
  method: 'POST',
  params: z.object({ kind: z.enum(tableKinds) }),
  query: dryRun,
  consumes: 'application/octet-stream',
} as const;

export const backOfficeEndpoints = {
  importTable: {
    ...tableUpload,
    path: '/imports/:kind',
    summary: 'Import a CSV or xlsx file, all or nothing',
    reply: importReport,
  },
  importTableWithProgress: {
    ...tableUpload,
    path: '/imports/:kind/progress',
    summary:
      'The same, answering lines of {progress} and then one of {report} or {problem}',
    produces: 'application/x-ndjson',
  },
  uploadProductPhoto: {
    method: 'POST',
    path: '/product-photos',
    summary: 'Store a picture for an import of photos',
    query: dryRun,
    consumes: 'application/octet-stream',
    reply: z.object({ path: z.string() }),
  },
  importPhotos: {
    method: 'POST',
    path: '/imports/photos',
    summary:
      'Give uploaded pictures to products. The body has a line of JSON, {name, path}, for each',
    query: dryRun,
    consumes: 'application/octet-stream',
    reply: importReport,
  },
  exportTable: {
    method: 'GET',
    path: '/exports/:kind',
    summary: 'Master data or documents as CSV',
    params: z.object({ kind: z.enum(exportKinds) }),
    /** Documents only: the first and last day, in UTC, on which they were made. */
    query: z.object({ from: date.optional(), to: date.optional() }),
    produces: 'text/csv',
  },
} as const satisfies Record<string, Endpoint>;
