import { pipeline } from 'node:stream/promises';

import { api, type ExportKind } from '@outlet-link/domain';

import { connect } from './client';

export async function exportTable(
  kind: ExportKind,
  query: { from?: string; to?: string },
): Promise<void> {
  const csv = connect().stream(api.exportTable, { params: { kind }, query });
  await pipeline(csv, process.stdout, { end: false }).catch(error => {
    // A reader such as `head` may stop once it has what it wants.
    if (error.code !== 'EPIPE') throw error;
  });
}
