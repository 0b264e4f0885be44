import {
  type DcLine,
  type Line,
  type LineInput,
  type PackSizes,
  piecesOf,
} from '@outlet-link/domain';

import { columnsOf, type Db } from '../../db/database';
import { Refusal } from '../../http/refusal';

export type StoredLine = Omit<Line, 'sku' | 'name'>;

type LineKind = 'order' | 'transfer' | 'delivery' | 'return' | 'write_off';

/** The one column that some kinds of line have beyond `lineColumns`. */
const extras: Partial<
  Record<LineKind, { column: string; field: string; type: string }>
> = {
  delivery: {
    column: 'ordered_pieces',
    field: 'orderedPieces',
    type: 'bigint',
  },
  return: { column: 'reason', field: 'reason', type: 'text' },
};

export function linesOf<Row extends Line = Line>(
  db: Db,
  kind: LineKind,
  documentId: string,
): Promise<Row[]> {
  const extra = extras[kind];
  return db.query<Row>(
    `select l.product_id, p.sku, p.name, l.unit, l.qty, l.pieces, l.pieces_per_pack,
            l.packs_per_carton ${extra ? `, l.${extra.column}` : ''}
     from ${kind}_lines l join products p on p.id = l.product_id
     where l.${kind}_id = $1 order by l.position`,
    [documentId],
  );
}

export async function insertLines<Row extends StoredLine>(
  tx: Db,
  kind: Exclude<LineKind, 'order'>,
  documentId: string,
  lines: readonly Row[],
): Promise<void> {
  const extra = extras[kind];
  await tx.query(
    `insert into ${kind}_lines (${kind}_id, product_id, unit, qty, pieces, pieces_per_pack,
                                packs_per_carton, ${extra ? `${extra.column},` : ''} position)
     select $1, * from unnest($2::uuid[], $3::text[], $4::bigint[], $5::bigint[], $6::int[],
                              $7::int[] ${extra ? `, $8::${extra.type}[]` : ''}) with ordinality`,
    [
      documentId,
      ...columnsOf(
        lines,
        'productId',
        'unit',
        'qty',
        'pieces',
        'piecesPerPack',
        'packsPerCarton',
      ),
      ...(extra ? columnsOf(lines, extra.field as keyof Row) : []),
    ],
  );
}

/** Counts each line's pieces, by the pack sizes that its author saw or else by today's. Inactive products count too. */
export async function countLines<Input extends LineInput>(
  db: Db,
  inputs: readonly Input[],
): Promise<(Input & StoredLine & { dcLine: DcLine })[]> {
  const rows = await db.query<PackSizes & { id: string; dcLine: DcLine }>(
    'select id, dc_line, pieces_per_pack, packs_per_carton from products where id = any($1)',
    [inputs.map(input => input.productId)],
  );
  const products = new Map(rows.map(row => [row.id, row]));
  return inputs.map((input, index) => {
    const product = products.get(input.productId);
    if (!product) {
      throw new Refusal(
        'unknown_product',
        `The product of line ${index + 1} is not in the catalogue.`,
      );
    }
    const sizes = {
      piecesPerPack: input.piecesPerPack ?? product.piecesPerPack,
      packsPerCarton: input.packsPerCarton ?? product.packsPerCarton,
    };
    return {
      ...input,
      ...sizes,
      pieces: piecesOf(input, sizes),
      dcLine: product.dcLine,
    };
  });
}
