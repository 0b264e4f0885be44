import { type OrderChannel, orderChannels } from '@outlet-link/domain';

import type { Db } from '../../db/database';
import type { CutoffRule } from './windows';

export interface Supply {
  channel: OrderChannel;
  dcId: string;
  dcName: string;
  rule: CutoffRule;
}

/**
 * The channels supplied to an outlet or van, or those that a DC runs. A line
 * needs a schedule at its DC; Van Sales has one by default.
 */
export async function supplyOf(
  db: Db,
  locationId: string,
  channels: readonly OrderChannel[] = orderChannels,
): Promise<Supply[]> {
  const rows = await db.query<Omit<Supply, 'rule'> & CutoffRule>(
    `select c.channel, dc.id as dc_id, dc.name as dc_name, dc.time_zone,
            coalesce(s.cutoff_time, '23:59') as cutoff_time,
            coalesce(s.lead_days, 1) as lead_days,
            coalesce(s.delivery_slot, 'AM') as delivery_slot,
            coalesce(s.delivery_days, '{}') as delivery_days,
            coalesce(s.closed_dates, '{}') as closed_dates
     from locations l
     cross join unnest((select $2::text[])) with ordinality as c (channel, position)
     left join line_suppliers other on other.location_id = l.id and other.dc_line = c.channel
     join locations dc on dc.id = coalesce(other.dc_id, l.dc_id, l.id)
     left join dc_lines s on s.dc_id = dc.id and s.line = c.channel
     where l.id = $1 and (s.line is not null or c.channel = 'van_sales')
     order by c.position`,
    [locationId, channels],
  );
  return rows.map(({ channel, dcId, dcName, ...rule }) => ({
    channel,
    dcId,
    dcName,
    rule,
  }));
}

export interface DraftSupply {
  /** Absent when no DC supplies the draft's line. */
  supply?: Supply;
  /** The lines whose products the draft may hold. */
  takes: OrderChannel[];
}

export async function draftSupplyOf(
  db: Db,
  locationId: string,
  channel: OrderChannel,
): Promise<DraftSupply> {
  const wanted = channel === 'van_sales' ? orderChannels : [channel];
  const supplies = await supplyOf(db, locationId, wanted);
  const supply = supplies.find(each => each.channel === channel);
  const fromSameDc = supplies.filter(each => each.dcId === supply?.dcId);
  return {
    supply,
    takes: supply ? fromSameDc.map(each => each.channel) : [channel],
  };
}
