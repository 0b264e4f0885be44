import { randomUUID } from 'node:crypto';

import {
  type DcLine,
  dcLines,
  type Location,
  locationTypes,
} from '@outlet-link/domain';

import { columnsOf, type Db } from '../../../db/database';
import { locationRows } from '../../exports/masterData';
import { type CellReader, Fault, faultIn, keyword, label } from '../cells';
import type { Planner } from '../job';
import { allOf, type Entry, mergeRows } from '../merge';
import { lineNames, locationCodeCell, placeFinder } from '../references';
import type { Column, Layout } from '../rows';
import { headingOf } from '../tables/cellText';
import { upserts } from '../writes';

const supplierFields = {
  grocery: 'groceryDc',
  non_food: 'nonFoodDc',
  eggs: 'eggsDc',
  frozen: 'frozenDc',
  fruit_veg: 'fruitVegDc',
} as const satisfies Record<DcLine, string>;

type DcField = 'dc' | (typeof supplierFields)[DcLine];
type Row = Omit<Location, 'id'> & Record<DcField, string | null>;

function isKnownToNode(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** Both the database and the server compute with a zone, so both must know it. */
async function timeZoneCell(db: Db): Promise<CellReader<string>> {
  const zones = await db.query<{ name: string }>(
    `select name from pg_timezone_names
     where name ~ '^(UTC|Etc/GMT[+-][1-9][0-9]?|[A-Z][A-Za-z]+(/[A-Za-z_-]+)+)$'`,
  );
  const names = new Map(zones.map(({ name }) => [name.toLowerCase(), name]));
  const usable = new Set<string>();
  return text => {
    const name = names.get(
      text.normalize('NFKC').toLowerCase().replaceAll(' ', '_'),
    );
    if (!name || !(usable.has(name) || isKnownToNode(name))) {
      return faultIn(text, 'is not an IANA time zone such as Europe/Berlin');
    }
    usable.add(name);
    return name;
  };
}

const dcColumn = (...otherNames: string[]): Column<string | null> => ({
  read: locationCodeCell,
  initial: null,
  clearable: true,
  otherNames,
});

const layoutWith = (timeZone: CellReader<string>): Layout<Row> => ({
  keys: ['code'],
  columns: {
    code: { read: locationCodeCell },
    name: { read: label(200) },
    type: {
      read: keyword(locationTypes, {
        dc: ['distribution center', 'distribution centre'],
      }),
    },
    timeZone: { read: timeZone },
    dc: dcColumn('home dc'),
    groceryDc: dcColumn(),
    nonFoodDc: dcColumn(),
    eggsDc: dcColumn(),
    frozenDc: dcColumn(),
    fruitVegDc: dcColumn(...lineNames.fruit_veg.map(name => `${name} dc`)),
  },
});

export const planLocations: Planner = async job => {
  const stored = await job.db.query<Row & { id: string }>(locationRows);
  const layout = layoutWith(await timeZoneCell(job.db));
  const merge = await mergeRows(job, layout, () => stored);
  const entries = await allOf(merge.batches);

  // An outlet may come before its DC in the file.
  const added = entries
    .filter(entry => !entry.stored)
    .map(({ row }) => ({ ...row, id: randomUUID() }));
  const places = [...stored, ...added];
  const findPlace = placeFinder(places);
  const ids = new Map<string | null, string>(
    places.map(({ code, id }) => [code, id]),
  );

  function check(entry: Entry<Row>) {
    const { row } = entry;
    const isDc = row.type === 'dc';
    if (entry.stored && (entry.stored.type === 'dc') !== isDc) {
      const message =
        'a location cannot become or stop being a DC; add a new one';
      return merge.refuse(entry, 'type', message);
    }
    if (!isDc && !row.dc) {
      merge.refuse(entry, 'dc', 'an outlet or van needs a home DC');
    }
    for (const field of ['dc', ...Object.values(supplierFields)] as const) {
      const code = row[field];
      if (code === null) continue;
      const dc = isDc
        ? faultIn(code, 'cannot supply a DC; leave the cell empty')
        : findPlace(code, 'dc');
      if (dc instanceof Fault) merge.refuse(entry, field, dc.message);
      else row[field] = dc.code;
    }
  }
  entries.forEach(check);

  const changed = merge.changed(entries).map(entry => entry.row);
  const given = merge.fields.map(headingOf);
  const writes = upserts(job, 'locations', ['id'], column =>
    given.includes(column === 'dc_id' ? 'dc' : column),
  );
  const dcsFirst = (a: Row, b: Row) => Number(!b.dc) - Number(!a.dc);
  writes.add(
    changed.toSorted(dcsFirst).map(row => ({
      id: ids.get(row.code),
      code: row.code,
      name: row.name,
      type: row.type,
      time_zone: row.timeZone,
      dc_id: ids.get(row.dc) ?? null,
    })),
  );

  return async tx => {
    await writes.save(tx);
    for (const line of dcLines) {
      const field = supplierFields[line];
      if (!merge.fields.includes(field)) continue;
      const links = changed.map(row => ({
        locationId: ids.get(row.code),
        dcId: ids.get(row[field]),
      }));
      const [locationIds, dcIds] = columnsOf(links, 'locationId', 'dcId');
      await tx.query(
        'delete from line_suppliers where dc_line = $1 and location_id = any($2)',
        [line, locationIds],
      );
      await tx.query(
        `insert into line_suppliers (dc_line, location_id, dc_id)
         select $1, * from unnest($2::uuid[], $3::uuid[]) link (location_id, dc_id)
         where dc_id is not null`,
        [line, locationIds, dcIds],
      );
    }
  };
};
