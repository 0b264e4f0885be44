import { dcLines } from '@outlet-link/domain';

// Stored master data in the columns of its file. Exports write these rows and
// imports compare with them, so an export imports back unchanged.

export const supplierColumns = dcLines.map(line => `${line}_dc`);

const suppliers = dcLines.map(
  line => `(select dc.code from line_suppliers s join locations dc on dc.id = s.dc_id
            where s.location_id = l.id and s.dc_line = '${line}') as ${line}_dc`,
);

export const locationRows = `
  select l.id, l.code, l.name, l.type, l.time_zone, home.code as dc, ${suppliers}
  from locations l left join locations home on home.id = l.dc_id`;

export const scheduleRows = `
  select dc.code as dc, s.line, regexp_replace(s.cutoff_time::text, ':00$', '') as cutoff_time,
    s.lead_days, s.delivery_slot as slot, s.delivery_days, s.closed_dates
  from dc_lines s join locations dc on dc.id = s.dc_id`;

export const withCategories = `products p
  join categories c on c.id = p.category_id
  left join categories top on top.id = c.parent_id`;

export const productRows = `
  select p.sku, p.name, p.dc_line as line, p.category_id, coalesce(top.name, c.name) as category,
    case when top.id is null then '' else c.name end as sub_category,
    p.description, p.shelf_life, p.pieces_per_pack, p.packs_per_carton,
    p.allowed_units, p.min_qty, p.max_qty, p.barcode, p.active
  from ${withCategories}`;

export const accountRows = `
  select p.email, p.name, p.role, w.code as location, p.active
  from profiles p left join locations w on w.id =
    case p.role when 'outlet' then p.location_id else coalesce(p.dc_id, p.location_id) end`;
