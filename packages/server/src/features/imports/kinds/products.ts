import {
  hasValidCheckDigit,
  limits,
  type Product,
  units,
} from '@outlet-link/domain';

import { productRows } from '../../exports/masterData';
import {
  andThen,
  code,
  label,
  listOf,
  paragraph,
  quoted,
  wholeNumber,
  yesOrNo,
} from '../cells';
import type { Planner } from '../job';
import { type Entry, mergeRows, withoutZeros } from '../merge';
import { lineCell, skuCell, storedSpellings, unitCell } from '../references';
import type { Layout } from '../rows';
import { headingOf } from '../tables/cellText';
import { upserts } from '../writes';
import { categoryTree, type Placement } from './categories';

type Row = Placement &
  Omit<Product, 'id' | 'categoryId' | 'dcLine' | 'photoPaths'>;
type StoredRow = Row & { categoryId: string };

/** No barcode has 7, 10 or 11 digits: a number cell has dropped the zeros before them. */
function withLeadingZeros(barcode: string) {
  const wasNumber = /^[1-9](\d{6}|\d{9,10})$/.test(barcode);
  return wasNumber && hasValidCheckDigit(barcode)
    ? barcode.padStart(barcode.length === 7 ? 8 : 12, '0')
    : barcode;
}

/** A number cell cannot tell how many zeros the stored barcode starts with. */
function keepBarcodeZeros({ row, stored }: Entry<Row>) {
  const [typed, kept] = [row.barcode ?? '', stored?.barcode ?? ''];
  if (typed.length >= kept.length) return;
  if (withoutZeros(typed) === withoutZeros(kept)) row.barcode = kept;
}

const packSize = { read: wholeNumber(1, limits.packSize), initial: 1 };
const quantity = wholeNumber(1, limits.quantity);

const layout: Layout<Row> = {
  keys: ['sku'],
  columns: {
    sku: { read: skuCell },
    name: { read: label(300), otherNames: ['product name'] },
    line: { read: lineCell, otherNames: ['dc line'] },
    category: { read: label(100), initial: 'Other' },
    subCategory: { read: label(100), initial: '', clearable: true },
    description: {
      read: paragraph(limits.noteCharacters),
      initial: '',
      clearable: true,
    },
    shelfLife: {
      read: paragraph(limits.noteCharacters),
      initial: '',
      clearable: true,
    },
    piecesPerPack: packSize,
    packsPerCarton: packSize,
    allowedUnits: {
      read: andThen(listOf(unitCell), listed =>
        units.filter(unit => listed.includes(unit)),
      ),
      initial: ['piece'],
      otherNames: ['units'],
    },
    minQty: { read: quantity, initial: 1, otherNames: ['min quantity'] },
    maxQty: { read: quantity, initial: 999, otherNames: ['max quantity'] },
    barcode: {
      read: andThen(code(64), withLeadingZeros),
      initial: null,
      clearable: true,
      otherNames: ['ean', 'gtin'],
    },
    active: { read: yesOrNo, initial: true },
  },
};

export const planProducts: Planner = async job => {
  const spellings = await storedSpellings(job.db, 'products', 'sku');
  const merge = await mergeRows(job, layout, rows =>
    job.db.query<StoredRow>(`${productRows} where p.sku = any($1)`, [
      spellings(rows.map(row => row.sku ?? '')),
    ]),
  );
  const given = merge.fields.map(headingOf);
  const places = given.some(column => /^line$|category$/.test(column));
  const tree = await categoryTree(job, given.includes('category'));
  const writes = upserts(job, 'products', ['sku'], column =>
    /^(dc_line|category_id)$/.test(column) ? places : given.includes(column),
  );

  function check(entry: Entry<Row>) {
    keepBarcodeZeros(entry);
    const { minQty, maxQty, barcode } = entry.row;
    if (minQty > maxQty) {
      merge.refuse(entry, 'minQty', `${minQty} is more than max_qty ${maxQty}`);
    }
    const digits = barcode?.replace(/[ -]/g, '') ?? '';
    const isGtin = given.includes('barcode') && /^\d{8,14}$/.test(digits);
    if (barcode && isGtin && !hasValidCheckDigit(digits)) {
      job.findings.warn({
        row: entry.number,
        column: 'barcode',
        message: `${quoted(barcode)} has a wrong check digit; it is kept, but may not scan`,
      });
    }
    tree.place(entry.row);
  }

  function toSave({ row, stored }: Entry<Row>) {
    const categoryId = tree.place(row);
    const formerId = (stored as StoredRow | undefined)?.categoryId;
    if (formerId && formerId !== categoryId) tree.leave(formerId);
    return {
      sku: row.sku,
      name: row.name,
      dc_line: row.line,
      category_id: categoryId,
      description: row.description,
      shelf_life: row.shelfLife,
      pieces_per_pack: row.piecesPerPack,
      packs_per_carton: row.packsPerCarton,
      allowed_units: row.allowedUnits,
      min_qty: row.minQty,
      max_qty: row.maxQty,
      barcode: row.barcode,
      active: row.active,
    };
  }

  for await (const entries of merge.batches) {
    entries.forEach(check);
    writes.add(merge.changed(entries).map(toSave));
  }
  const saveCategories = tree.finish();
  return async tx => {
    await saveCategories(tx);
    await writes.save(tx);
    await tree.removeEmptied(tx);
  };
};
