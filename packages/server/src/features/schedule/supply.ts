import { type OrderChannel, orderChannels } from '@outlet-link/domain';

import { type Db, only } from '../../db/database';
import type { CutoffRule } from './windows';

export interface Supply {
  channel: OrderChannel;
  dcId: string;
  dcName: string;
  rule: CutoffRule;
}

const channelRows = orderChannels
  .map((name, at) => `('${name}', ${at})`)
  .join();

/**
 * SQL for the Supply list of a location: the channels supplied to an outlet or
 * van, or those that a DC runs. A line needs a schedule at its DC; Van Sales has
 * one by default. Given a draft's channel, it lists only what that draft may need.
 */
export const suppliesSql = (
  locationId: string,
  channel = `'van_sales'`,
): string =>
  `(select json_agg(json_build_object(
      'channel', c.name, 'dcId', dc.id, 'dcName', dc.name,
      'rule', json_build_object(
        'timeZone', dc.time_zone,
        'cutoffTime', coalesce(s.cutoff_time, '23:59'),
        'leadDays', coalesce(s.lead_days, 1),
        'deliverySlot', coalesce(s.delivery_slot, 'AM'),
        'deliveryDays', coalesce(s.delivery_days, '{}'),
        'closedDates', coalesce(s.closed_dates, '{}'))) order by c.position)
    from locations l
    join (values ${channelRows}) c (name, position) on ${channel} in (c.name, 'van_sales')
    left join line_suppliers other on other.location_id = l.id and other.dc_line = c.name
    join locations dc on dc.id = coalesce(other.dc_id, l.dc_id, l.id)
    left join dc_lines s on s.dc_id = dc.id and s.line = c.name
    where l.id = ${locationId} and (s.line is not null or c.name = 'van_sales'))`;

export async function supplyOf(db: Db, locationId: string): Promise<Supply[]> {
  const rows = await db.query<{ supplies: Supply[] }>(
    `select ${suppliesSql('$1')} as supplies`,
    [locationId],
  );
  return only(rows).supplies;
}
