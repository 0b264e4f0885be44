import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { api, describeNote } from '@outlet-link/domain';

import type { TestServer } from '../src/testing';

export const fixture = (kind: string) =>
  readFileSync(
    new URL(`../../../fixtures/chain/${kind}.csv`, import.meta.url),
    'utf8',
  );

export const rowsOf = (csv: string) =>
  Papa.parse<string[]>(csv, { skipEmptyLines: true, delimiter: ',' }).data;

/** The report, with its notes as sentences, whether the import was saved or refused. */
export async function importFile(
  server: TestServer,
  kind,
  file: string | Buffer,
  dryRun = false,
) {
  const { status, body } = await server.backOffice.send(api.importTable, {
    params: { kind },
    query: { dryRun: String(dryRun) },
    upload: Buffer.from(file),
  });
  const report = body.report ?? body;
  return {
    ...report,
    status,
    detail: body.detail,
    errors: report.errors?.map(describeNote),
    warnings: report.warnings?.map(describeNote),
  };
}

export async function exportFile(server: TestServer, kind, query = {}) {
  const { status, bytes } = await server.backOffice.send(api.exportTable, {
    params: { kind },
    query,
  });
  if (status !== 200) throw new Error(bytes.toString());
  return bytes.toString();
}

export const exportRecords = async (server: TestServer, kind, query = {}) =>
  Papa.parse<Record<string, string>>(await exportFile(server, kind, query), {
    header: true,
    skipEmptyLines: true,
    delimiter: ',',
  }).data;
