import type { ExportKind } from '@outlet-link/domain';

import {
  accountRows,
  locationRows,
  productRows,
  scheduleRows,
  supplierColumns,
  withCategories,
} from './masterData';

/** An export is read in two steps, so that it holds no transaction open and little memory. */
export interface Sheet {
  columns: string[];
  /** Selects one JSON array, `keys`, of all that is to be written, in order. */
  keys: string;
  /** Selects the rows of a page of keys, `$1`, in the same order. */
  rows: string;
  keysPerPage: number;
  /** Its `keys` take the first and last day, which may be null. */
  isDated: boolean;
}

const page = 'unnest($1::text[]) with ordinality page (key, place)';

function masterData(
  columns: string,
  rows: string,
  key: string,
  keys = `select json_agg(${key} order by ${key}) as keys from (${rows}) r`,
): Sheet {
  return {
    columns: columns.split(','),
    keys,
    rows: `select r.* from ${page} join (${rows}) r on ${key} = page.key order by place`,
    keysPerPage: 1_000,
    isDated: false,
  };
}

/** A row for each line. `d` is the document, `l` its line and `p` the product. */
function documents(
  table: string,
  madeAt: string,
  joins: string,
  columns: Record<string, string>,
): Sheet {
  const selected = Object.entries(columns).map(
    ([name, value]) => `${value} as "${name}"`,
  );
  return {
    columns: Object.keys(columns),
    keys: `select json_agg(number order by ${madeAt}, number) as keys from ${table}
           where ${madeAt} >= coalesce($1::date, '-infinity')
             and ${madeAt} < coalesce($2::date + 1, 'infinity')`,
    rows: `select ${selected} from ${page} join ${table} d on d.number = page.key ${joins}
           join products p on p.id = l.product_id order by place, l.position`,
    keysPerPage: 50,
    isDated: true,
  };
}

const codeOf = (id: string) => `(select code from locations where id = ${id})`;
const emailOf = (id: string) => `(select email from profiles where id = ${id})`;

const where = { location: codeOf('d.location_id'), dc: codeOf('d.dc_id') };
const made = {
  created_at: 'd.created_at',
  created_by: emailOf('d.created_by'),
};
const saved = { saved_at: 'coalesce(d.at, d.created_at)' };
const product = { sku: 'p.sku', product: 'p.name' };
const amount = { unit: 'l.unit', qty: 'l.qty' };
const line = { ...product, ...amount, pieces: 'l.pieces' };

export const sheets: Record<ExportKind, Sheet> = {
  locations: masterData(
    `code,name,type,time_zone,dc,${supplierColumns}`,
    locationRows,
    'r.code',
    `select json_agg(code order by type <> 'dc', code) as keys from locations`,
  ),
  schedules: masterData(
    'dc,line,cutoff_time,lead_days,slot,delivery_days,closed_dates',
    scheduleRows,
    `r.dc || ' ' || r.line`,
  ),
  // In the order of the categories, which an import takes from the file.
  products: masterData(
    'sku,name,line,category,sub_category,description,shelf_life,pieces_per_pack,packs_per_carton,allowed_units,min_qty,max_qty,barcode,active',
    productRows,
    'r.sku',
    `select json_agg(p.sku order by p.dc_line, coalesce(top.sort, c.sort), coalesce(top.name, c.name),
       top.id is not null, c.sort, c.name, p.sku) as keys from ${withCategories}`,
  ),
  accounts: masterData(
    'email,name,role,location,active',
    accountRows,
    'r.email',
  ),
  transfers: documents(
    'transfers',
    'created_at',
    'join transfer_lines l on l.transfer_id = d.id',
    {
      number: 'd.number',
      from: codeOf('d.from_location_id'),
      to: codeOf('d.to_location_id'),
      sku: 'p.sku',
      ...amount,
      status: 'd.status',
    },
  ),
  orders: documents(
    'orders',
    'submitted_at',
    'join order_lines l on l.order_id = d.id',
    {
      number: 'd.number',
      type: 'd.type',
      line: 'd.dc_line',
      status: 'd.status',
      ...where,
      delivery_date: 'd.delivery_date',
      delivery_slot: 'd.delivery_slot',
      submitted_at: 'd.submitted_at',
      created_by: made.created_by,
      ...line,
    },
  ),
  receipts: documents(
    'receipts',
    'created_at',
    `join deliveries v on v.id = d.delivery_id
     join delivery_lines l on l.delivery_id = v.id
     join receipt_lines r on r.receipt_id = d.id and r.product_id = l.product_id
     left join orders o on o.id = v.order_id
     left join transfers t on t.id = v.to_id`,
    {
      number: 'd.number',
      delivery: 'v.number',
      reference: 'coalesce(o.number, t.number)',
      ...where,
      session: 'd.session',
      received_at: 'd.at',
      received_by: emailOf('d.received_by'),
      missing_pallets: 'd.missing_pallet_count',
      ...product,
      expected_pieces: 'r.expected_qty',
      received_pieces: 'r.received_qty',
      damaged_pieces: 'r.damaged_qty',
    },
  ),
  returns: documents(
    'returns',
    'created_at',
    'join return_lines l on l.return_id = d.id',
    {
      number: 'd.number',
      kind: 'd.kind',
      status: 'd.status',
      ...where,
      ...made,
      note: 'd.note',
      rejection_reason: 'd.rejection_reason',
      ...line,
      reason: 'l.reason',
      ...saved,
    },
  ),
  'write-offs': documents(
    'write_offs',
    'created_at',
    'join write_off_lines l on l.write_off_id = d.id',
    {
      number: 'd.number',
      reason: 'd.reason',
      ...where,
      ...made,
      note: 'd.note',
      photo: 'd.photo_path',
      ...line,
      ...saved,
    },
  ),
};
