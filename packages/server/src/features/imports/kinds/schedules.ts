import { type OrderChannel, slots } from '@outlet-link/domain';

import { scheduleRows } from '../../exports/masterData';
import { dateList, timeOfDay, weekdayList } from '../calendarCells';
import { andThen, keyword, wholeNumber } from '../cells';
import type { Planner } from '../job';
import { mergeRows } from '../merge';
import {
  channelCell,
  locationCodeCell,
  placeFinder,
  storedPlaces,
} from '../references';
import type { Layout } from '../rows';
import { headingOf } from '../tables/cellText';
import { upserts } from '../writes';

interface Row {
  dc: string;
  line: OrderChannel;
  cutoffTime: string;
  leadDays: number;
  slot: string;
  deliveryDays: string[];
  closedDates: string[];
}

export const planSchedules: Planner = async job => {
  const places = await storedPlaces(job.db);
  const findPlace = placeFinder(places);
  const ids = new Map(places.map(({ code, id }) => [code, id]));
  const dcCell = andThen(locationCodeCell, code => findPlace(code, 'dc'));
  const layout: Layout<Row> = {
    keys: ['dc', 'line'],
    columns: {
      dc: { read: andThen(dcCell, dc => dc.code) },
      line: { read: channelCell, otherNames: ['dc line'] },
      cutoffTime: { read: timeOfDay, otherNames: ['cut-off'] },
      leadDays: { read: wholeNumber(0, 365) },
      slot: { read: keyword(slots), otherNames: ['delivery slot'] },
      deliveryDays: { read: weekdayList, initial: [], clearable: true },
      closedDates: { read: dateList, initial: [], clearable: true },
    },
  };
  const stored = await job.db.query<Row>(scheduleRows);
  const merge = await mergeRows(job, layout, () => stored);

  const given = merge.fields.map(headingOf);
  const writes = upserts(job, 'dc_lines', ['dc_id', 'line'], column =>
    given.includes(column === 'delivery_slot' ? 'slot' : column),
  );
  for await (const entries of merge.batches) {
    writes.add(
      merge.changed(entries).map(({ row }) => ({
        dc_id: ids.get(row.dc),
        line: row.line,
        cutoff_time: row.cutoffTime,
        lead_days: row.leadDays,
        delivery_slot: row.slot,
        delivery_days: row.deliveryDays,
        closed_dates: row.closedDates,
      })),
    );
  }
  return writes.save;
};
