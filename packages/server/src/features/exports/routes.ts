import { Readable } from 'node:stream';
import { setImmediate as otherRequests } from 'node:timers/promises';

import Papa from 'papaparse';

import { api } from '@outlet-link/domain';

import { camelCase, type Db, only } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { type Feature, route } from '../../http/route';
import { cellText } from '../imports/tables/cellText';
import { needsGuard } from '../imports/tables/formulaGuard';
import { inBatches } from '../imports/writes';
import { type Sheet, sheets } from './sheets';

/** Without it, Excel reads UTF-8 as Windows-1252. */
const byteOrderMark = '\ufeff';

const csvLines = (rows: string[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: needsGuard, quotes: hasSeparator })}\r\n`;

/** A spreadsheet set to semicolons or tabs would split the text there, and might run the rest. */
const hasSeparator = (text: string) => /[;\t]/.test(text);

async function* csvOf(db: Db, sheet: Sheet, keys: string[]) {
  const fields = sheet.columns.map(camelCase);
  yield byteOrderMark + csvLines([sheet.columns]);
  for (const page of inBatches(keys, sheet.keysPerPage)) {
    const rows = await db.query<Record<string, unknown>>(sheet.rows, [page]);
    if (rows.length > 0) {
      yield csvLines(rows.map(row => fields.map(is => cellText(row[is]))));
    }
    await otherRequests();
  }
}

const exportTable = route(api.exportTable, {
  access: ['back_office'],
  async handle({ db, params: { kind }, query: { from, to }, reply }) {
    const sheet = sheets[kind];
    if (!sheet.isDated && (from || to)) {
      throw new Refusal(
        'invalid_request',
        `Only documents can be exported by date, not ${kind}.`,
      );
    }
    if (from && to && from > to) {
      throw new Refusal('invalid_request', `From ${from} is after to ${to}.`);
    }
    const { keys } = only(
      await db.query<{ keys: string[] | null }>(
        sheet.keys,
        sheet.isDated ? [from ?? null, to ?? null] : [],
      ),
    );
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${kind}.csv"`);
    return Readable.from(csvOf(db, sheet, keys ?? []), { objectMode: false });
  },
});

export const exportFeature: Feature = { routes: [exportTable] };
