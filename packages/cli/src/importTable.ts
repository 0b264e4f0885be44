import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';

import {
  api,
  type ImportLine,
  importSizeRefusal,
  limits,
  type TableKind,
} from '@outlet-link/domain';

import { connect, Refused } from './client';
import { readUpTo } from './files';
import { printReport } from './report';
import { counted, progressLine } from './terminal';

const verbs = { checking: 'Checked', saving: 'Saving:' };

async function follow(reply: AsyncIterable<Uint8Array>) {
  const progress = progressLine();
  try {
    for await (const text of createInterface(Readable.from(reply))) {
      const line: ImportLine = JSON.parse(text);
      if ('report' in line) return line.report;
      if ('problem' in line) {
        if (line.problem.report) return line.problem.report;
        throw new Refused(line.problem);
      }
      const { step, rows } = line.progress;
      progress.show(`${verbs[step]} ${counted(rows, 'row')}…`);
    }
    throw new Error('The server ended the import without a report');
  } finally {
    progress.clear();
  }
}

export async function importTable(
  kind: TableKind,
  path: string,
  dryRun: boolean,
): Promise<void> {
  const file = await readUpTo(limits.importBytes, path);
  if (!file) throw new Error(`${importSizeRefusal}. Split ${path}`);
  const report = await follow(
    connect().stream(api.importTableWithProgress, {
      params: { kind },
      query: { dryRun: String(dryRun) },
      file,
    }),
  );
  printReport(kind, report, dryRun);
}
